import * as v from 'valibot';

import { echoTailMs, envelopeOf } from '../audio/echo';
import { EffectSettingsSchema, totalPitch, type EffectSettings } from '../audio/effectSettings';
import { frameAt, SAMPLE_RATE, sourceOf, type Pcm } from '../audio/pcm';
import { Tape } from '../audio/tape';
import { inChunks, stepOf, untilCancelled, type Task } from '../core/task';
import type { Direction } from '../core/time';
import { audioOutput } from '../platform/audio-output';
import { createEffectsGraph } from './effectsGraph';
import { headroomGain } from './headroom';

const PIECE_FRAMES = 131_072;
/** A stretcher gives out its last frames only when more follow. */
const RUN_OUT_FRAMES = 16_384;
const PROGRESS_MS = 100;

/** What the player would sound like from start to end, with the echo's tail. */
export async function renderPcm(
  original: Pcm,
  direction: Direction,
  settings: EffectSettings,
  task: Task = {},
): Promise<Pcm> {
  const effects = v.parse(EffectSettingsSchema, settings);
  const source = sourceOf(original, direction);
  const envelope = await envelopeOf(original, stepOf(task, 0, 0.05));
  const gain = headroomGain(envelope, { effects, direction, loop: null });
  const tailFrames = frameAt(echoTailMs(effects.echoDepth), SAMPLE_RATE);
  const frameCount = Math.round(source.frameCount / effects.speed) + tailFrames;

  const engine = await audioOutput.offline(source.channelCount, frameCount);
  const graph = createEffectsGraph(engine, { effects, gain }, [effects.echoDepth]);
  const inputFrames = source.frameCount + RUN_OUT_FRAMES;
  const voice = engine.createVoice(source.channelCount, inputFrames);
  const tape = new Tape(source, 0, null);
  const progress = setInterval(
    () => task.onProgress?.(0.1 + (0.9 * engine.nowSeconds() * SAMPLE_RATE) / frameCount),
    PROGRESS_MS,
  );
  try {
    const enqueue = (start: number, end: number) => voice.enqueue(tape.read(end - start));
    await inChunks(inputFrames, PIECE_FRAMES, enqueue, { signal: task.signal });
    voice.setRate(effects.speed, totalPitch(effects).semitones);
    voice.node.connect(graph.input);
    graph.output.connect(engine.destination);
    voice.start();
    return await untilCancelled(engine.render(), task);
  } finally {
    clearInterval(progress);
    voice.stop();
  }
}
