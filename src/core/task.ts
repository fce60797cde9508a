import { AppError } from './errors';
import { nextTask } from './nextTask';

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
let sliceStartMs = 0;

/** Call it between small pieces of work: it stops a cancelled task, and lets the interface draw. */
export async function breathe(task: Task = {}): Promise<void> {
  throwIfCancelled(task);
  if (performance.now() - sliceStartMs < SLICE_MS) return;
  await nextTask();
  sliceStartMs = performance.now();
  throwIfCancelled(task);
}

/** Runs `work` over 0 to `count` in chunks, letting the interface draw between them. */
export async function inChunks(
  count: number,
  chunkSize: number,
  work: (start: number, end: number) => void | Promise<void>,
  task: Task = {},
): Promise<void> {
  for (let start = 0; start < count; start += chunkSize) {
    await breathe(task);
    task.onProgress?.(start / count);
    await work(start, Math.min(count, start + chunkSize));
  }
}

/** Like `Promise.all`, but the first failure cancels the rest, and nothing is left running. */
export async function together<Results extends unknown[]>(
  task: Task,
  ...steps: { [Index in keyof Results]: (signal: AbortSignal) => Promise<Results[Index]> }
): Promise<Results> {
  throwIfCancelled(task);
  const controller = new AbortController();
  const abort = () => controller.abort();
  task.signal?.addEventListener('abort', abort);
  const running = steps.map((step) => step(controller.signal));
  try {
    return (await Promise.all(running)) as Results;
  } finally {
    abort();
    task.signal?.removeEventListener('abort', abort);
    await Promise.allSettled(running);
  }
}

/** Stops waiting, when the task is cancelled, for work that cannot itself be stopped. */
export function untilCancelled<Result>(work: Promise<Result>, { signal }: Task): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancel = () => reject(new AppError('CANCELLED'));
    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel);
    work.then(resolve, reject).finally(() => signal?.removeEventListener('abort', cancel));
  });
}
