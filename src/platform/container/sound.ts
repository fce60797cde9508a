import {
  EncodedPacketSink,
  IsobmffInputFormat,
  type Input,
  type InputAudioTrack,
  type InputTrack,
} from 'mediabunny';

import { AppError } from '../../core/errors';
import { breathe } from '../../core/task';
import type { Uri } from '../files/types';
import { codecNameOf, withInput } from './input';
import type { ContainerInfo } from './types';

const SAMPLED_PACKETS = 100;
/** A file that its bit rate puts within this many times the limit is cheap enough to just decode. */
const SAFE_ESTIMATE_FACTOR = 1.05;
const SEEK_MARGIN_SECONDS = 1;

const AUDIO_EXTENSIONS: Partial<Record<string, string>> = {
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
  'audio/aac': 'aac',
  'audio/flac': 'flac',
};

/** Cover art may be stored as a video track of one picture. */
export async function movingPictureOf(input: Input) {
  for (const track of await input.getVideoTracks()) {
    const { packetCount } = await track.computePacketStats(2);
    if (packetCount > 1) return track;
  }
  return null;
}

export function inspectContainer(uri: Uri): Promise<ContainerInfo> {
  return withInput(uri, async (input) => {
    const format = await input.getFormat();
    const hasVideo = (await movingPictureOf(input)) !== null;
    const soundTracks = await Promise.all(
      (await input.getAudioTracks()).map(async (track) => ({
        codecName: await codecNameOf(track),
        sampleRate: await track.getSampleRate(),
        channelCount: await track.getNumberOfChannels(),
      })),
    );
    if (!hasVideo && soundTracks.length === 0) throw new AppError('DECODE_FAILED');
    const subtype = format.mimeType.split('/')[1].toLowerCase();
    const mimeType = `${hasVideo ? 'video' : 'audio'}/${subtype}`;
    const extension =
      AUDIO_EXTENSIONS[mimeType] ??
      { quicktime: 'mov', 'x-matroska': 'mkv', mp2t: 'ts' }[subtype] ??
      subtype;
    return { mimeType, extension, hasVideo, soundTracks };
  });
}

async function estimateSeconds(input: Input, track: InputTrack): Promise<number> {
  const { averageBitrate } = await track.computePacketStats(SAMPLED_PACKETS);
  return averageBitrate > 0 ? (8 * (await input.source.getSize())) / averageBitrate : Infinity;
}

/** Where the track's content ends, looking no further than just past `limitSeconds`. */
export async function endWithin(track: InputTrack, limitSeconds: number): Promise<number> {
  const sink = new EncodedPacketSink(track);
  const options = { metadataOnly: true };
  let packet = await sink.getPacket(limitSeconds + SEEK_MARGIN_SECONDS, options);
  const next = packet && (await sink.getNextPacket(packet, options));
  if (next && next.timestamp > limitSeconds) packet = next;
  await breathe();
  return packet ? packet.timestamp + packet.duration : 0;
}

/** The length of a track known to run past `seenSeconds`, without reading all of it. */
export async function wholeSeconds(input: Input, track: InputTrack, seenSeconds: number) {
  const stated = (await track.getDurationFromMetadata()) ?? 0;
  if (stated >= seenSeconds - SEEK_MARGIN_SECONDS) return Math.max(stated, seenSeconds);
  const hasFrameIndex = (await input.getVideoTracks()).length > 0;
  const whole = hasFrameIndex ? await track.computeDuration() : await estimateSeconds(input, track);
  return Number.isFinite(whole) ? Math.max(whole, seenSeconds) : seenSeconds;
}

async function measure(input: Input, track: InputAudioTrack, limitSeconds: number) {
  if ((await input.getFormat()) instanceof IsobmffInputFormat) {
    return { seconds: await track.computeDuration(), isExact: true };
  }
  const estimate = await estimateSeconds(input, track);
  if (estimate <= limitSeconds * SAFE_ESTIMATE_FACTOR) {
    return { seconds: Math.min(estimate, limitSeconds), isExact: false };
  }
  const seen = await endWithin(track, limitSeconds);
  const seconds = seen > limitSeconds ? await wholeSeconds(input, track, seen) : seen;
  return { seconds, isExact: false };
}

/** By the packets, not the header. Over `limitMs` only where the sound really is that long. */
export function soundLengthMs(uri: Uri, limitMs: number) {
  return withInput(uri, async (input) => {
    const [track] = await input.getAudioTracks();
    const { seconds, isExact } = await measure(input, track, limitMs / 1000);
    return { durationMs: seconds * 1000, isExact };
  });
}
