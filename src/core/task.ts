import { AppError } from './errors';

/** How slow work is watched and stopped. Stopped work rejects with CANCELLED. */
export interface Task {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export function throwIfCancelled({ signal }: Task): void {
  if (signal?.aborted) throw new AppError('CANCELLED');
}

/** The step of `task` that fills its progress from `from` to `to`. */
export function stepOf(task: Task, from: number, to: number): Task {
  return {
    signal: task.signal,
    onProgress: (fraction) => task.onProgress?.(from + (to - from) * fraction),
  };
}

const SLICE_MS = 8;

/** Runs `work` over 0 to `count` in chunks, letting the interface draw between them. */
export async function inChunks(
  count: number,
  chunkSize: number,
  work: (start: number, end: number) => void,
  task: Task = {},
): Promise<void> {
  let sliceStartMs = performance.now();
  for (let start = 0; start < count; start += chunkSize) {
    throwIfCancelled(task);
    if (performance.now() - sliceStartMs >= SLICE_MS) {
      task.onProgress?.(start / count);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    work(start, Math.min(count, start + chunkSize));
  }
}
