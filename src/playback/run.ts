import { totalPitch, type EffectSettings } from '../audio/effectSettings';
import { SAMPLE_RATE } from '../audio/pcm';
import type { Tape } from '../audio/tape';
import type { Engine, GraphGain, GraphNode, Voice } from '../platform/audio-output/types';
import { fadeTo } from './effectsGraph';

const PIECE_FRAMES = 16_384;
/** Enough for the interface to stall for a second at double speed. */
const LOOKAHEAD_FRAMES = 2.5 * SAMPLE_RATE;
const FADE_OUT_MS = 100;

/** One unbroken stretch of playback. A seek, a toggle or a new loop fades to a new run. */
export class Run {
  private readonly voice: Voice;
  private readonly level: GraphGain;
  private speed = 1;
  private anchor: { seconds: number; playedFrames: number };

  constructor(
    private readonly engine: Engine,
    private readonly tape: Tape,
    channelCount: number,
    target: GraphNode,
    start: { effects: EffectSettings; fadesIn: boolean },
  ) {
    this.voice = engine.createVoice(channelCount, 2 * LOOKAHEAD_FRAMES);
    this.level = engine.createGain(start.fadesIn ? 0 : 1);
    this.anchor = { seconds: engine.nowSeconds(), playedFrames: 0 };
    this.setEffects(start.effects);
    this.feed(PIECE_FRAMES);
    this.voice.node.connect(this.level);
    this.level.connect(target);
    this.voice.start();
    this.anchor = { seconds: engine.nowSeconds(), playedFrames: 0 };
    if (start.fadesIn) fadeTo(engine, this.level, 1);
  }

  sourceFrame(): number {
    return this.tape.sourceFrameAt(this.playedFrames());
  }

  setEffects(effects: EffectSettings): void {
    this.anchor = { seconds: this.engine.nowSeconds(), playedFrames: this.playedFrames() };
    this.speed = effects.speed;
    this.voice.setRate(effects.speed, totalPitch(effects).semitones);
  }

  /** Keeps the voice supplied. Only a few seconds are ever copied, however long the take is. */
  feed(aheadFrames = LOOKAHEAD_FRAMES): void {
    // If the voice ran dry, it waited.
    this.anchor = { seconds: this.engine.nowSeconds(), playedFrames: this.playedFrames() };
    while (this.tape.readFrames < this.anchor.playedFrames + aheadFrames) {
      this.voice.enqueue(this.tape.read(PIECE_FRAMES));
    }
  }

  end(): void {
    fadeTo(this.engine, this.level, 0);
    setTimeout(() => {
      this.voice.stop();
      setTimeout(
        () => [this.voice.node, this.level].forEach((node) => node.disconnect()),
        FADE_OUT_MS,
      );
    }, FADE_OUT_MS);
  }

  private playedFrames(): number {
    const seconds = this.engine.nowSeconds() - this.anchor.seconds;
    const frames = this.anchor.playedFrames + seconds * this.speed * SAMPLE_RATE;
    return Math.min(frames, this.tape.readFrames);
  }
}
