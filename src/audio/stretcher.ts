/** A splice is considered, and faded over, this often. */
const HOP_FRAMES = 640;
/** How far the read head may stray from its time. Twice this spans the period of a 50 Hz voice. */
const SEEK_FRAMES = 441;
const COARSE_STEP = 4;
const COMPARED_SAMPLES = 112;
/** Kept before the place being played, and taken as silence before the first frame. */
const MARGIN_FRAMES = 4096;

const FADE = Float32Array.from(
  { length: HOP_FRAMES },
  (_, frame) => 0.5 - 0.5 * Math.cos((Math.PI * (frame + 1)) / HOP_FRAMES),
);

/** Catmull-Rom, which gives the sample itself at a whole position. */
function sampleAt(samples: Float32Array, position: number): number {
  const index = position | 0;
  const t = position - index;
  const b = samples[index];
  if (t === 0) return b;
  const a = samples[index - 1];
  const c = samples[index + 1];
  const d = samples[index + 2];
  const value = b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
  return value > 1 ? 1 : value < -1 ? -1 : value;
}

/**
 * Changes speed and pitch apart, by waveform-similarity overlap-add: a head reads at the pitch's rate,
 * and when it strays from the speed's time it fades to the most similar place near that time.
 * It adds no delay, and at normal speed and pitch it copies.
 */
export class Stretcher {
  speed = 1;
  pitchRatio = 1;
  private input: Float32Array[];
  private inputFrames = MARGIN_FRAMES;
  private time = MARGIN_FRAMES;
  private head = MARGIN_FRAMES;
  private fadingHead: number | null = null;
  private hopFrame = 0;

  constructor(channelCount: number, reservedFrames: number) {
    const length = reservedFrames + MARGIN_FRAMES;
    this.input = Array.from({ length: channelCount }, () => new Float32Array(length));
  }

  push(channels: readonly Float32Array[]): void {
    const frames = channels[0].length;
    if (this.inputFrames + frames > this.input[0].length) this.makeRoom(frames);
    this.input.forEach((input, index) => input.set(channels[index], this.inputFrames));
    this.inputFrames += frames;
  }

  /** Fills `output`, or leaves it alone when too little has been pushed. */
  render(output: readonly Float32Array[]): void {
    const frames = output[0].length;
    if (this.time + MARGIN_FRAMES + 2 * frames > this.inputFrames) return;
    for (let done = 0; done < frames;) {
      if (this.hopFrame === 0) this.splice();
      const count = Math.min(frames - done, HOP_FRAMES - this.hopFrame);
      output.forEach((channel, index) => this.read(this.input[index], channel, done, count));
      this.head += count * this.pitchRatio;
      if (this.fadingHead !== null) this.fadingHead += count * this.pitchRatio;
      this.time += count * this.speed;
      this.hopFrame = (this.hopFrame + count) % HOP_FRAMES;
      done += count;
    }
  }

  private read(input: Float32Array, output: Float32Array, at: number, count: number): void {
    const { head, fadingHead, pitchRatio, hopFrame } = this;
    for (let frame = 0; frame < count; frame++) {
      let sample = sampleAt(input, head + frame * pitchRatio);
      if (fadingHead !== null) {
        const fading = sampleAt(input, fadingHead + frame * pitchRatio);
        sample = fading + (sample - fading) * FADE[hopFrame + frame];
      }
      output[at + frame] = sample;
    }
  }

  private splice(): void {
    const { head, pitchRatio } = this;
    // Aimed so that the head is on time in the middle of the hop.
    const target = Math.round(this.time + (HOP_FRAMES / 2) * (this.speed - pitchRatio));
    // Between samples, interpolation would dull the sound for no reason.
    const isOffGrid = pitchRatio === 1 && !Number.isInteger(head);
    this.fadingHead = Math.abs(head - target) > SEEK_FRAMES || isOffGrid ? head : null;
    if (this.fadingHead === null) return;
    const from = Math.round(head);
    const coarse = this.mostSimilar(from, target, SEEK_FRAMES, COARSE_STEP);
    const best = this.mostSimilar(from, coarse, COARSE_STEP - 1, 1);
    this.head = pitchRatio === 1 ? best : best + head - from;
  }

  private mostSimilar(from: number, centre: number, reach: number, step: number): number {
    const stride = Math.ceil((HOP_FRAMES * this.pitchRatio) / COMPARED_SAMPLES) | 1;
    const span = stride * COMPARED_SAMPLES;
    let best = centre;
    let bestScore = 0;
    for (let candidate = centre - reach; candidate <= centre + reach; candidate += step) {
      let product = 0;
      let energy = 1e-9;
      for (const input of this.input) {
        for (let offset = 0; offset < span; offset += stride) {
          const sample = input[candidate + offset];
          product += sample * input[from + offset];
          energy += sample * sample;
        }
      }
      const score = product / Math.sqrt(energy);
      if (score > bestScore) {
        best = candidate;
        bestScore = score;
      }
    }
    return best;
  }

  private makeRoom(frames: number): void {
    const played = Math.max(0, Math.floor(this.time) - MARGIN_FRAMES);
    const needed = this.inputFrames - played + frames;
    this.input = this.input.map((input) => {
      const room = needed > input.length ? new Float32Array(2 * needed) : input;
      room.set(input.subarray(played, this.inputFrames));
      return room;
    });
    this.inputFrames -= played;
    this.time -= played;
    this.head -= played;
    if (this.fadingHead !== null) this.fadingHead -= played;
  }
}
