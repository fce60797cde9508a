import { EncodedPacket, type EncodedVideoPacketSource } from 'mediabunny';

import { MAX_FRAME_RATE } from '../../video/flip';
import type { Transcode } from './types';

const KEY_FRAME_SECONDS = 2;
/** Frames wait uncompressed, and a 4K one is 12 MB. */
const MAX_WAITING_FRAMES = 2;
/** High, Main and Constrained Baseline, at level 3.1. */
const PROFILES = ['avc1.64001f', 'avc1.4d001f', 'avc1.42e01f'];

async function supportedConfig({ width, height, bitsPerSecond, allIdrAttempt }: Transcode) {
  for (const codec of PROFILES) {
    const config: VideoEncoderConfig = {
      codec,
      width,
      height,
      bitrate: bitsPerSecond,
      framerate: MAX_FRAME_RATE,
      latencyMode: 'quality',
      hardwareAcceleration: allIdrAttempt === 1 ? 'prefer-software' : 'no-preference',
    };
    if ((await VideoEncoder.isConfigSupported(config)).supported) return config;
  }
  throw new Error('This browser has no H.264 encoder');
}

/** Encodes frames into `sink`, making the caller wait while the encoder or the disk is behind. */
export async function createEncoder(request: Transcode, sink: EncodedVideoPacketSource) {
  const durations = new Map<number, number>();
  let written = Promise.resolve();
  let wake = () => {};
  let failure: DOMException | undefined;
  let keySeconds = -Infinity;
  const encoder = new VideoEncoder({
    output(chunk, metadata) {
      const duration = durations.get(chunk.timestamp) ?? 1 / MAX_FRAME_RATE;
      durations.delete(chunk.timestamp);
      const packet = EncodedPacket.fromEncodedChunk(chunk).clone({ duration });
      written = written.then(() => sink.add(packet, metadata));
      written.catch(() => {});
    },
    error(error) {
      failure = error;
      wake();
    },
  });
  encoder.ondequeue = () => wake();
  encoder.configure(await supportedConfig(request));

  return {
    /** Closes the frame. An encoder scales a frame that is larger than its output. */
    async add(frame: VideoFrame, durationSeconds: number) {
      const seconds = frame.timestamp / 1e6;
      const keyFrame = request.allIdrAttempt !== null || seconds - keySeconds >= KEY_FRAME_SECONDS;
      if (keyFrame) keySeconds = seconds;
      durations.set(frame.timestamp, durationSeconds);
      try {
        encoder.encode(frame, { keyFrame });
      } finally {
        frame.close();
      }
      while (!failure && encoder.encodeQueueSize >= MAX_WAITING_FRAMES) {
        await new Promise<void>((resolve) => (wake = resolve));
      }
      if (failure) throw failure;
      await written;
    },
    async finish() {
      await encoder.flush();
      await written;
    },
    close: () => encoder.state !== 'closed' && encoder.close(),
  };
}
