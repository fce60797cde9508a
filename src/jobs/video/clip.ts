import { frameAt, frameCountOf, SAMPLE_RATE, type Pcm } from '../../audio/pcm';
import { AppError } from '../../core/errors';
import { MAX_VIDEO_MS, PADDING_ALLOWANCE_MS } from '../../core/limits';
import type { Task } from '../../core/task';
import type { TimeRange } from '../../core/time';
import { decodeAudio } from '../../platform/codec/decode';
import { identify } from '../../platform/codec/identify';
import type { MediaInfo } from '../../platform/codec/types';
import { loadContainer } from '../../platform/container';
import type { PictureInfo } from '../../platform/container/types';
import type { Uri } from '../../platform/files/types';
import { targetSize, type Size } from '../../video/targetSize';
import { requireLongEnough } from '../reverseAudio';

/** The stretch of a video file that a job works on. */
export interface Clip {
  uri: Uri;
  info: MediaInfo;
  picture: PictureInfo;
  /** On the file's own clock. */
  range: TimeRange;
  durationMs: number;
  /** Of the result. */
  size: Size;
}

/** Rejects a clip that is too long from its index alone, before anything is decoded or copied. */
export async function inspectClip(uri: Uri, part: TimeRange | null, maxHeight?: number) {
  const info = await identify(uri);
  if (!info.hasVideo) throw new AppError('NO_VIDEO');
  const limitMs = MAX_VIDEO_MS + PADDING_ALLOWANCE_MS;
  const { inspectPicture } = await loadContainer();
  const picture = await inspectPicture(uri, part?.endMs ?? limitMs);
  if (!part && picture.durationMs > limitMs) {
    throw new AppError('VIDEO_TOO_LONG', { durationMs: picture.durationMs });
  }
  const fromMs = part?.startMs ?? 0;
  const durationMs = Math.min(
    MAX_VIDEO_MS,
    Math.min(picture.durationMs, part?.endMs ?? Infinity) - fromMs,
  );
  requireLongEnough(durationMs);
  const startMs = picture.startMs + fromMs;
  const range = { startMs, endMs: startMs + durationMs };
  const clip: Clip = {
    uri,
    info,
    picture,
    range,
    durationMs,
    size: targetSize(picture, maxHeight),
  };
  return clip;
}

/** Cut or padded to the picture's length, so that the two stay in step when they are reversed. */
export async function soundOfClip(clip: Clip, task: Task): Promise<Pcm | null> {
  const { uri, info, range } = clip;
  if (info.soundTracks.length === 0) return null;
  const pcm = await decodeAudio(uri, { ...task, info, range });
  const frameCount = frameAt(clip.durationMs, SAMPLE_RATE);
  if (frameCountOf(pcm) === frameCount) return pcm;
  const channels = pcm.channels.map((channel) => {
    const fitted = new Float32Array(frameCount);
    fitted.set(channel.subarray(0, frameCount));
    return fitted;
  });
  return { sampleRate: SAMPLE_RATE, channels };
}
