import { SAMPLE_RATE } from '../../audio/pcm';

const RENDER_QUANTUM_FRAMES = 128;

/** With any other mode, the phones' engine works in its input's buffer and spoils it for others. */
export function nodeOptions(channelCount: number) {
  return { channelCount, channelCountMode: 'explicit' } as const;
}

/** The phones' engine writes a whole block ahead of where it reads. */
export function delayOptions(channelCount: number, delayTime: number) {
  const maxDelayTime = delayTime + (2 * RENDER_QUANTUM_FRAMES) / SAMPLE_RATE;
  return { ...nodeOptions(channelCount), delayTime, maxDelayTime };
}
