import { codec } from '.';
import type { PcmSource } from '../../audio/pcm';
import { toAppError } from '../../core/errors';
import { stepOf, type Task } from '../../core/task';
import { loadContainer } from '../container';
import type { AacSound } from '../container/types';
import type { AppPath } from '../files/types';

export const M4A_MIME_TYPE = 'audio/mp4';

function aacBitsPerSecond(channelCount: number): number {
  return channelCount === 1 ? 96_000 : 160_000;
}

export function encodeAac(source: PcmSource, scratchPath: AppPath, task: Task): Promise<AacSound> {
  return codec
    .encodeAac(source, aacBitsPerSecond(source.channelCount), scratchPath, task)
    .catch((cause: unknown) => Promise.reject(toAppError(cause, 'ENCODE_FAILED')));
}

/** Writes AAC-LC in .m4a, which decodes to exactly the source's frames. */
export async function writeM4a(source: PcmSource, path: AppPath, task: Task = {}): Promise<void> {
  const sound = await encodeAac(source, path, stepOf(task, 0, 0.95));
  const { writeMedia } = await loadContainer();
  await writeMedia(path, { sound }, stepOf(task, 0.95, 1));
}
