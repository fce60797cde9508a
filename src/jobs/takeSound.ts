import { frameCountOf, sourceOf, type Pcm } from '../audio/pcm';
import { inChunks, type Task } from '../core/task';
import { decodeAudio } from '../platform/codec/decode';
import { directionOf, type Take } from '../takes/take';
import { getTake } from '../takes/store';

const REVERSE_CHUNK_FRAMES = 65_536;

/** Sounds that a screen still holds, so that saving or sharing needs no second copy. */
const inUse = new Map<string, WeakRef<Pcm>>();

export function shareSound(takeId: string, pcm: Pcm): void {
  inUse.set(takeId, new WeakRef(pcm));
}

/** For a sound that nobody else holds yet. */
async function reverseInPlace(pcm: Pcm, task: Task): Promise<void> {
  const frameCount = frameCountOf(pcm);
  const backwards = sourceOf(pcm, 'reversed');
  const swapEnds = (start: number, end: number) => {
    const [head, tail] = [
      backwards.read(start, end),
      backwards.read(frameCount - end, frameCount - start),
    ];
    pcm.channels.forEach((channel, index) => {
      channel.set(head[index], start);
      channel.set(tail[index], frameCount - end);
    });
  };
  await inChunks(Math.floor(frameCount / 2), REVERSE_CHUNK_FRAMES, swapEnds, {
    signal: task.signal,
  });
}

/** A take's sound the right way round: for a reversed take, its original's. */
export async function originalSoundOf(take: Take, task: Task = {}): Promise<Pcm> {
  const held = inUse.get(take.id)?.deref() ?? inUse.get(take.sourceId ?? '')?.deref();
  if (held) return held;
  const decode = ({ fileUri, durationMs }: Take) =>
    // A render can be longer than an import may be. A take kept after crashes has no known length.
    decodeAudio(fileUri, { ...task, maxDurationMs: durationMs || undefined });
  // An imported original is better than its reversal encoded and turned back.
  const original = directionOf(take) === 'reversed' ? getTake(take.sourceId) : null;
  let pcm = original && (await decode(original).catch(() => null));
  if (!pcm) {
    pcm = await decode(take);
    if (directionOf(take) === 'reversed') await reverseInPlace(pcm, task);
  }
  shareSound(take.id, pcm);
  return pcm;
}
