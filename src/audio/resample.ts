/** Zero crossings of the sinc on each side. Few, because phones run this loop without a JIT. */
const HALF_WIDTH = 10;
/** Every usual pair of rates needs fewer phases than this, and is then exact. */
const MAX_PHASES = 1024;

const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

function windowedSinc(phaseCount: number, tapCount: number, cutoff: number): Float32Array {
  const kernels = new Float32Array(phaseCount * tapCount);
  for (let phase = 0; phase < phaseCount; phase++) {
    const kernel = kernels.subarray(phase * tapCount, (phase + 1) * tapCount);
    for (let tap = 0; tap < tapCount; tap++) {
      const distance = tap - (tapCount / 2 - 1) - phase / phaseCount;
      const x = Math.PI * distance * cutoff;
      const angle = (2 * Math.PI * distance) / tapCount;
      const blackman = 0.42 + 0.5 * Math.cos(angle) + 0.08 * Math.cos(2 * angle);
      kernel[tap] = (x === 0 ? 1 : Math.sin(x) / x) * blackman;
    }
    const sum = kernel.reduce((total, weight) => total + weight, 0);
    for (let tap = 0; tap < tapCount; tap++) kernel[tap] /= sum;
  }
  return kernels;
}

/** Converts one channel's rate piece by piece, with no delay. Pass null to get the last frames. */
export function createResampler(fromRate: number, toRate: number) {
  const divisor = gcd(fromRate, toRate);
  const [step, denominator] = [fromRate / divisor, toRate / divisor];
  const cutoff = Math.min(1, toRate / fromRate);
  const tapCount = 2 * Math.ceil(HALF_WIDTH / cutoff);
  const phaseCount = Math.min(denominator, MAX_PHASES);
  const kernels = windowedSinc(phaseCount, tapCount, cutoff);
  let pending = new Float32Array(tapCount / 2 - 1);
  /** Where the next output frame's taps start in `pending`, in 1/denominator frames. */
  let position = 0;

  return (piece: Float32Array | null): Float32Array => {
    const input = new Float32Array(pending.length + (piece?.length ?? tapCount / 2));
    input.set(pending);
    if (piece) input.set(piece, pending.length);
    const end = (input.length - tapCount + 1) * denominator;
    const output = new Float32Array(Math.max(0, Math.ceil((end - position) / step)));
    let at = position;
    for (let frame = 0; frame < output.length; frame++, at += step) {
      const remainder = at % denominator;
      let sample = (at - remainder) / denominator;
      let tap = (((remainder * phaseCount) / denominator) | 0) * tapCount;
      let sum = 0;
      for (const last = tap + tapCount; tap < last; tap += 2, sample += 2) {
        sum += input[sample] * kernels[tap] + input[sample + 1] * kernels[tap + 1];
      }
      output[frame] = sum;
    }
    const usedFrames = Math.min(input.length, Math.floor(at / denominator));
    pending = input.slice(usedFrames);
    position = at - usedFrames * denominator;
    return output;
  };
}
