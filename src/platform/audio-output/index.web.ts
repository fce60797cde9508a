import { pcmOfBuffer, SAMPLE_RATE } from '../../audio/pcm';
import { delayOptions, nodeOptions } from './options';
import type { AudioOutput, Engine } from './types';
import type { VoiceMessage, VoiceOptions } from './voice.worklet';

declare const require: { unstable_resolveWorker(path: string): string };

/** `onVoice` gets a promise that the voice has received everything sent before its start. */
async function engineOf(
  context: BaseAudioContext,
  channelCount: number,
  onVoice?: (started: Promise<unknown>) => void,
): Promise<Engine> {
  await context.audioWorklet.addModule(require.unstable_resolveWorker('./voice.worklet'));
  return {
    destination: context.destination,
    nowSeconds: () => context.currentTime,
    createGain: (gain) => new GainNode(context, { ...nodeOptions(channelCount), gain }),
    createDelay: (seconds) => new DelayNode(context, delayOptions(channelCount, seconds)),

    createOscillator(frequency) {
      const oscillator = new OscillatorNode(context, { frequency });
      oscillator.start();
      return oscillator;
    },

    createVoice(voiceChannelCount, reservedFrames) {
      const processorOptions: VoiceOptions = { channelCount: voiceChannelCount, reservedFrames };
      const node = new AudioWorkletNode(context, 'voice', {
        numberOfInputs: 0,
        outputChannelCount: [voiceChannelCount],
        processorOptions,
      });
      onVoice?.(new Promise((resolve) => (node.port.onmessage = resolve)));
      const send = (message: VoiceMessage, transfer: Transferable[] = []) =>
        node.port.postMessage(message, transfer);
      return {
        node,
        enqueue: (channels) =>
          send(
            { type: 'enqueue', channels },
            channels.map(({ buffer }) => buffer),
          ),
        setRate: (speed, semitones) =>
          send({ type: 'rate', speed, pitchRatio: 2 ** (semitones / 12) }),
        start: () => send({ type: 'start' }),
        stop: () => send({ type: 'stop' }),
      };
    },
  };
}

let context: AudioContext | undefined;
let engine: Promise<Engine> | undefined;

const liveContext = () => (context ??= new AudioContext({ sampleRate: SAMPLE_RATE }));

export const audioOutput: AudioOutput = {
  live: () =>
    (engine ??= engineOf(liveContext(), 2).catch((error: unknown) => {
      engine = undefined;
      throw error;
    })),
  wake: () => liveContext().resume(),
  sleep: async () => context?.suspend(),

  async offline(channelCount, frameCount) {
    const offline = new OfflineAudioContext(channelCount, frameCount, SAMPLE_RATE);
    const voices: Promise<unknown>[] = [];
    return {
      ...(await engineOf(offline, channelCount, (started) => voices.push(started))),
      async render() {
        await Promise.all(voices);
        return pcmOfBuffer(await offline.startRendering());
      },
    };
  },
};
