import type { PcmSource } from '../audio/pcm';
import { AppError } from '../core/errors';
import { files } from '../platform/files';

/** For the index, and for estimates that fall short. */
const RESERVE_BYTES = 1024 ** 2;

export async function requireSpace(neededBytes: number): Promise<void> {
  if ((await files.freeBytes()) < neededBytes + RESERVE_BYTES) throw new AppError('NO_SPACE');
}

export function wavBytes({ frameCount, channelCount }: PcmSource): number {
  return frameCount * channelCount * 2;
}

/** Phones encode from a WAV, and each AAC file is about a seventh of one. */
export function encodingBytes(source: PcmSource): number {
  return 1.5 * wavBytes(source);
}
