import {
  ADTS,
  CustomSource,
  FLAC,
  Input,
  MATROSKA,
  MP3,
  MP4,
  MPEG_TS,
  OGG,
  QTFF,
  WAVE,
  WEBM,
  type InputTrack,
} from 'mediabunny';

import { AppError, toAppError } from '../../core/errors';
import { reading } from '../files/contents';
import type { FileReader, Uri } from '../files/types';

// Not HLS: a playlist is a text file that names other files.
const FORMATS = [MP4, QTFF, MATROSKA, WEBM, WAVE, OGG, FLAC, MP3, ADTS, MPEG_TS];

const BLOCK_BYTES = 1024 ** 2;
const KEPT_BLOCKS = 3;

/** Packets are small and each read has a cost, so whole blocks are read, which suits either direction. */
function inBlocks({ read, sizeBytes }: FileReader): FileReader['read'] {
  const blocks = new Map<number, ReturnType<FileReader['read']>>();
  return async (startByte, endByte) => {
    const blockStart = startByte - (startByte % BLOCK_BYTES);
    if (endByte > blockStart + BLOCK_BYTES) return read(startByte, endByte);
    const block =
      blocks.get(blockStart) ?? read(blockStart, Math.min(sizeBytes, blockStart + BLOCK_BYTES));
    blocks.set(blockStart, block);
    if (blocks.size > KEPT_BLOCKS) blocks.delete([...blocks.keys()][0]);
    return (await block).slice(startByte - blockStart, endByte - blockStart);
  };
}

/** Opens a media file for as long as `read` runs. Rejects with NOT_MEDIA or DECODE_FAILED. */
export function withInput<Result>(uri: Uri, read: (input: Input) => Promise<Result>) {
  return reading(uri, async (reader): Promise<Result> => {
    const source = new CustomSource({
      getSize: () => reader.sizeBytes,
      read: inBlocks(reader),
      // Its own cache joins neighbouring reads by copying, which is quadratic when reading backwards.
      maxCacheSize: 0,
      // A read that nobody waits for any more has nobody to fail.
      handleUnhandledError() {},
    });
    const input = new Input({ source, formats: FORMATS });
    try {
      if (!(await input.canRead())) throw new AppError('NOT_MEDIA');
      return await read(input);
    } catch (cause) {
      throw toAppError(cause, 'DECODE_FAILED');
    } finally {
      input.dispose();
    }
  });
}

const CODEC_NAMES: Partial<Record<string, string>> = {
  avc: 'H.264',
  ac3: 'AC-3',
  eac3: 'E-AC-3',
  opus: 'Opus',
  vorbis: 'Vorbis',
  prores: 'ProRes',
  samr: 'AMR',
  sawb: 'AMR-WB',
  mp4v: 'MPEG-4 Part 2',
  s263: 'H.263',
};

export async function codecNameOf(track: InputTrack): Promise<string> {
  const id = String((await track.getCodec()) ?? (await track.getInternalCodecId()));
  return CODEC_NAMES[id] ?? id.replace(/^[AV]_/, '').toUpperCase();
}
