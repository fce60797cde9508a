import type { Direction, TimeRange } from '../core/time';

/** Every take is decoded to this rate, played at it and saved at it. */
export const SAMPLE_RATE = 44_100;

/** Decoded sound, one array a channel. Jobs and players share it, so nobody writes to it. */
export interface Pcm {
  readonly sampleRate: number;
  readonly channels: readonly Float32Array[];
}

/** Sound that is read piece by piece, so that a reversed copy of the whole never has to exist. */
export interface PcmSource {
  readonly sampleRate: number;
  readonly channelCount: number;
  readonly frameCount: number;
  /** New arrays, which the caller may change or hand to a worker. */
  read(startFrame: number, endFrame: number): Float32Array<ArrayBuffer>[];
}

export function frameCountOf(pcm: Pcm): number {
  return pcm.channels[0].length;
}

export function durationMsOf(pcm: Pcm): number {
  return (frameCountOf(pcm) * 1000) / pcm.sampleRate;
}

export function frameAt(timeMs: number, sampleRate: number): number {
  return Math.round((timeMs * sampleRate) / 1000);
}

/** A view of part of `pcm`; nothing is copied. */
export function slicePcm(pcm: Pcm, { startMs, endMs }: TimeRange): Pcm {
  const { sampleRate } = pcm;
  const [start, end] = [frameAt(startMs, sampleRate), frameAt(endMs, sampleRate)];
  return { sampleRate, channels: pcm.channels.map((channel) => channel.subarray(start, end)) };
}

/** `pcm` read forwards, or with the order of its frames reversed. */
export function sourceOf(pcm: Pcm, direction: Direction = 'original'): PcmSource {
  const frameCount = frameCountOf(pcm);
  return {
    sampleRate: pcm.sampleRate,
    channelCount: pcm.channels.length,
    frameCount,
    read(startFrame, endFrame) {
      const [start, end] = [Math.min(startFrame, frameCount), Math.min(endFrame, frameCount)];
      return pcm.channels.map((channel) =>
        direction === 'original'
          ? channel.slice(start, end)
          : channel.slice(frameCount - end, frameCount - start).reverse(),
      );
    },
  };
}

/** A view of a Web Audio buffer. */
export function pcmOfBuffer(buffer: {
  sampleRate: number;
  numberOfChannels: number;
  getChannelData(index: number): Float32Array;
}): Pcm {
  const channels = Array.from({ length: buffer.numberOfChannels }, (_, index) =>
    buffer.getChannelData(index),
  );
  return { sampleRate: buffer.sampleRate, channels };
}

/** Sounds of one layout, one after the other. */
export function joinSources(parts: readonly PcmSource[]): PcmSource {
  const frameCount = parts.reduce((sum, part) => sum + part.frameCount, 0);
  return {
    ...parts[0],
    frameCount,
    read(startFrame, endFrame) {
      const length = Math.max(0, Math.min(endFrame, frameCount) - startFrame);
      const joined = Array.from({ length: parts[0].channelCount }, () => new Float32Array(length));
      let offset = -startFrame;
      for (const part of parts) {
        const [from, to] = [Math.max(0, -offset), Math.min(part.frameCount, length - offset)];
        if (from < to)
          part.read(from, to).forEach((piece, i) => joined[i].set(piece, offset + from));
        offset += part.frameCount;
      }
      return joined;
    },
  };
}
