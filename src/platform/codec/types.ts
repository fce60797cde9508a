import type { Pcm, PcmSource } from '../../audio/pcm';
import type { Task } from '../../core/task';
import type { TimeRange } from '../../core/time';
import type { AppPath, Uri } from '../files/types';

/** What a file is, judged by its content. */
export interface MediaInfo {
  mimeType: string;
  /** Without the dot. */
  extension: string;
  hasAudio: boolean;
  /** Cover art is not video. */
  hasVideo: boolean;
}

export interface DecodeOptions extends Task {
  /** Reads only this part of the file. */
  range?: TimeRange;
  /** Longer content rejects with AUDIO_TOO_LONG before it is decoded whole; padding is cut. */
  maxDurationMs?: number;
}

export interface Codec {
  /** Rejects with EMPTY_FILE, FILE_TOO_LARGE, PICTURE_FILE or NOT_MEDIA. */
  identify(uri: Uri): Promise<MediaInfo>;
  /** The first track that can be decoded, of an audio or video file: 44.1 kHz, mono or stereo. */
  decodeAudio(uri: Uri, options?: DecodeOptions): Promise<Pcm>;
  /** Writes AAC-LC in .m4a, which decodes to exactly the source's frames. */
  encodeAudio(source: PcmSource, path: AppPath, task?: Task): Promise<void>;
}
