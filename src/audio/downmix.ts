type Weights = readonly [left: number, right: number];

const SIDE = Math.SQRT1_2;
const L: Weights = [1, 0];
const R: Weights = [0, 1];
const CENTRE: Weights = [SIDE, SIDE];
const BASS: Weights = [0, 0];
const LS: Weights = [SIDE, 0];
const RS: Weights = [0, SIDE];

/** The usual layout for each channel count, in WAV's order. */
const LAYOUTS: Partial<Record<number, Weights[]>> = {
  3: [L, R, CENTRE],
  4: [L, R, LS, RS],
  5: [L, R, CENTRE, LS, RS],
  6: [L, R, CENTRE, BASS, LS, RS],
  7: [L, R, CENTRE, BASS, [0.5, 0.5], LS, RS],
  8: [L, R, CENTRE, BASS, LS, RS, LS, RS],
};

/** Mono and stereo stay as they are; more channels become stereo that cannot clip. */
export function downmix(channels: readonly Float32Array[]): readonly Float32Array[] {
  if (channels.length <= 2) return channels;
  const layout = LAYOUTS[channels.length] ?? channels.map((_, index) => (index % 2 ? R : L));
  return [0, 1].map((side) => {
    const total = layout.reduce((sum, weights) => sum + weights[side], 0);
    const mix = new Float32Array(channels[0].length);
    channels.forEach((channel, index) => {
      const weight = layout[index][side] / total;
      if (weight === 0) return;
      for (let frame = 0; frame < mix.length; frame++) mix[frame] += weight * channel[frame];
    });
    return mix;
  });
}

export function deinterleave(samples: Float32Array, channelCount: number): Float32Array[] {
  if (channelCount === 1) return [samples];
  return Array.from({ length: channelCount }, (_, index) => {
    const channel = new Float32Array(Math.floor(samples.length / channelCount));
    for (let frame = 0, at = index; frame < channel.length; frame++, at += channelCount) {
      channel[frame] = samples[at];
    }
    return channel;
  });
}
