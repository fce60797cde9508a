import type { PcmSource } from '../../audio/pcm';
import { toPcm16, wavHeader } from '../../audio/wav';
import { inChunks, type Task } from '../../core/task';
import { writing } from '../files/contents';
import type { AppPath } from '../files/types';

const CHUNK_FRAMES = 16_384;

/** 16-bit. `silentFrames` are added at the end. */
export function writeWav(source: PcmSource, path: AppPath, task: Task = {}, silentFrames = 0) {
  return writing(path, async (writer) => {
    await writer.write(wavHeader({ ...source, frameCount: source.frameCount + silentFrames }));
    const writeChunk = (start: number, end: number) =>
      writer.write(toPcm16(source.read(start, end)));
    await inChunks(source.frameCount, CHUNK_FRAMES, writeChunk, task);
    if (silentFrames > 0)
      await writer.write(new Uint8Array(silentFrames * source.channelCount * 2));
  });
}
