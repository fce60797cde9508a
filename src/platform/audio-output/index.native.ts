import {
  AudioContext,
  DelayNode,
  GainNode,
  OfflineAudioContext,
  type BaseAudioContext,
} from 'react-native-audio-api';

import { pcmOfBuffer, SAMPLE_RATE } from '../../audio/pcm';
import { delayOptions, nodeOptions } from './options';
import type { AudioOutput, Engine, Voice } from './types';

const STOP_SILENCE_FRAMES = 4096;

function createVoice(context: BaseAudioContext, channelCount: number): Voice {
  // Pitch correction is fixed at construction, and is transparent at normal speed.
  const node = context.createBufferQueueSource({ pitchCorrection: true });
  const silence = (frames: number) => context.createBuffer(channelCount, frames, SAMPLE_RATE);
  return {
    node,
    enqueue(channels) {
      const buffer = silence(channels[0].length);
      channels.forEach((channel, index) => buffer.getChannelData(index).set(channel));
      node.enqueueBuffer(buffer);
    },
    setRate(speed, semitones) {
      node.playbackRate.value = speed;
      node.detune.value = semitones * 100;
    },
    // The library's own default for the offset fails its own check.
    start: () => node.start(0, 0),
    stop() {
      node.clearBuffers();
      // A node with an empty queue never notices that it was stopped, and is never freed.
      node.enqueueBuffer(silence(STOP_SILENCE_FRAMES));
      node.stop();
    },
  };
}

function engineOf(context: BaseAudioContext, channelCount: number): Engine {
  return {
    destination: context.destination,
    nowSeconds: () => context.currentTime,
    createGain: (gain) => new GainNode(context, { ...nodeOptions(channelCount), gain }),
    createDelay: (seconds) => new DelayNode(context, delayOptions(channelCount, seconds)),
    createOscillator(hertz) {
      const oscillator = context.createOscillator();
      oscillator.frequency.value = hertz;
      oscillator.start();
      return oscillator;
    },
    createVoice: (voiceChannelCount) => createVoice(context, voiceChannelCount),
  };
}

let context: AudioContext | undefined;

// Nodes do not resample, so the context runs at the takes' rate and the system converts.
const liveContext = () => (context ??= new AudioContext({ sampleRate: SAMPLE_RATE }));

export const audioOutput: AudioOutput = {
  live: async () => engineOf(liveContext(), 2),
  wake: () => liveContext().resume(),
  sleep: async () => context?.suspend(),

  async offline(channelCount, frameCount) {
    const offline = new OfflineAudioContext(channelCount, frameCount, SAMPLE_RATE);
    return {
      ...engineOf(offline, channelCount),
      render: async () => pcmOfBuffer(await offline.startRendering()),
    };
  },
};
