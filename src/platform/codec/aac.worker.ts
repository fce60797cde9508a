import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { expose } from 'comlink';
import { Mp4OutputFormat, AudioSample, AudioSampleSource, NullTarget, Output } from 'mediabunny';

import type { AacPackets } from '../container/types';

// Always this encoder, never the browser's own: its delay is known, and the same everywhere.
registerAacEncoder();

const READ_FRAMES = 65_536;
/** The encoder shifts its whole backlog after every packet, so it is fed little at a time. */
const FEED_FRAMES = 4096;

export interface Segment {
  sampleRate: number;
  channelCount: number;
  bitsPerSecond: number;
  startFrame: number;
  endFrame: number;
}

type ReadFrames = (startFrame: number, endFrame: number) => Promise<Float32Array[]>;

/** Each call gets an encoder on a thread of its own; this worker only keeps them fed. */
async function encodeSegment(segment: Segment, read: ReadFrames): Promise<AacPackets> {
  const { sampleRate, channelCount, startFrame, endFrame } = segment;
  const packets: Uint8Array[] = [];
  let config: AudioDecoderConfig | undefined;
  const source = new AudioSampleSource({
    codec: 'aac',
    bitrate: segment.bitsPerSecond,
    onEncodedPacket(packet, metadata) {
      packets.push(packet.data);
      config ??= metadata?.decoderConfig;
    },
  });
  const output = new Output({ format: new Mp4OutputFormat(), target: new NullTarget() });
  output.addAudioTrack(source);
  const readFrom = (frame: number) => {
    const reading = read(frame, Math.min(endFrame, frame + READ_FRAMES));
    // A read made ahead may fail before it is awaited.
    reading.catch(() => {});
    return reading;
  };
  try {
    await output.start();
    let next = readFrom(startFrame);
    for (let frame = startFrame; frame < endFrame; frame += READ_FRAMES) {
      const channels = await next;
      if (frame + READ_FRAMES < endFrame) next = readFrom(frame + READ_FRAMES);
      for (let at = 0; at < channels[0].length; at += FEED_FRAMES) {
        const frames = Math.min(FEED_FRAMES, channels[0].length - at);
        const data = new Float32Array(frames * channelCount);
        channels.forEach((channel, i) => data.set(channel.subarray(at, at + frames), i * frames));
        const sample = new AudioSample({
          data,
          format: 'f32-planar',
          numberOfChannels: channelCount,
          sampleRate,
          timestamp: (frame + at - startFrame) / sampleRate,
        });
        await source.add(sample).finally(() => sample.close());
      }
    }
    await output.finalize();
  } catch (error) {
    await output.cancel();
    throw error;
  }
  if (!config) throw new Error('The encoder gave no packet');
  return { packets, config };
}

const encoder = { encodeSegment };
export type AacEncoder = typeof encoder;

expose(encoder);
