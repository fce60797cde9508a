export function rms(samples) {
  let sum = 0;
  for (const sample of samples) sum += sample * sample;
  return Math.sqrt(sum / samples.length);
}

/** The part of a 44.1 kHz signal between two times in seconds. */
export const between = (samples, from, to) =>
  samples.subarray(Math.round(from * 44100), Math.round(to * 44100));

/** The amplitude of one frequency. */
export function amplitudeAt(samples, hertz, sampleRate = 44100) {
  let real = 0;
  let imaginary = 0;
  for (let i = 0; i < samples.length; i++) {
    const phase = (2 * Math.PI * hertz * i) / sampleRate;
    real += samples[i] * Math.cos(phase);
    imaginary += samples[i] * Math.sin(phase);
  }
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

/** By how many frames `actual` is late, and how alike the two are there (1 is the same shape). */
export function align(expected, actual, maxLagFrames = 200) {
  let best = { lagFrames: 0, correlation: -1 };
  for (let lagFrames = -maxLagFrames; lagFrames <= maxLagFrames; lagFrames++) {
    let product = 0;
    let expectedEnergy = 0;
    let actualEnergy = 0;
    const end = Math.min(expected.length, actual.length - lagFrames);
    for (let i = Math.max(0, -lagFrames); i < end; i++) {
      product += expected[i] * actual[i + lagFrames];
      expectedEnergy += expected[i] * expected[i];
      actualEnergy += actual[i + lagFrames] * actual[i + lagFrames];
    }
    const correlation = product / Math.sqrt(expectedEnergy * actualEnergy);
    if (correlation > best.correlation) best = { lagFrames, correlation };
  }
  return best;
}

export function concat(parts) {
  const joined = new Float32Array(parts.reduce((sum, part) => sum + part.length, 0));
  parts.reduce((at, part) => (joined.set(part, at), at + part.length), 0);
  return joined;
}

export const peakOf = (samples) =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

/** The pitch of a plain tone, from its first and last rise through zero. */
export function hertzOf(samples) {
  const rises = [];
  for (let i = 1; i < samples.length; i++) {
    if (samples[i - 1] < 0 && samples[i] >= 0)
      rises.push(i - samples[i] / (samples[i] - samples[i - 1]));
  }
  return (44100 * (rises.length - 1)) / (rises.at(-1) - rises[0]);
}
