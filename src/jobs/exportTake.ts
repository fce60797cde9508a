import { isNeutral, type EffectSettings } from '../audio/effectSettings';
import { sourceOf } from '../audio/pcm';
import { AppError } from '../core/errors';
import { safeFileName } from '../core/fileName';
import { stepOf, type Task } from '../core/task';
import type { Direction } from '../core/time';
import { M4A_MIME_TYPE, writeM4a } from '../platform/codec/encode';
import { writeWav } from '../platform/codec/writeWav';
import { loadContainer } from '../platform/container';
import { files } from '../platform/files';
import type { OutgoingFile } from '../platform/share/types';
import { renderPcm } from '../playback/render';
import type { Draft } from '../takes/draft';
import { extensionOf } from '../takes/fileNames';
import { getTake } from '../takes/store';
import { directionOf, isVideo, type Take } from '../takes/take';
import { encodingBytes, requireSpace } from './space';
import { originalSoundOf } from './takeSound';

export type ExportFormat = 'm4a' | 'wav';

export interface ExportRequest {
  take: Take;
  /** The side that is heard; the take's own unless given. */
  direction?: Direction;
  effects?: EffectSettings;
  /** Unless given, a file that is already what is heard goes as it is. */
  format?: ExportFormat;
}

const VIDEO_EXTENSIONS = ['mp4', 'mov', 'webm', 'mkv'];

/** An imported original may hold where it was filmed, so its picture and sound are copied out of it. */
async function exportVideo(take: Take, draft: Draft, task: Task) {
  const own = extensionOf(take.fileUri);
  const [extension, mimeType] = VIDEO_EXTENSIONS.includes(own)
    ? [own, take.mimeType]
    : ['mp4', 'video/mp4'];
  const path = draft.workPath(`clip.${extension}`);
  await requireSpace(take.sizeBytes);
  const { writeMedia } = await loadContainer();
  await writeMedia(path, { picture: { uri: take.fileUri }, sound: 'picture' }, task);
  return { path, mimeType };
}

async function exportFile(request: ExportRequest, draft: Draft, task: Task) {
  const { take, direction = directionOf(take), effects, format } = request;
  const side = direction === directionOf(take) ? take : getTake(take.sourceId);
  const isStored = side !== null && (await files.sizeBytes(side.fileUri)) !== null;
  const hasEffects = effects !== undefined && !isNeutral(effects);
  if (isStored && side.kind === 'video_original') return exportVideo(side, draft, task);
  if (isStored && !hasEffects && (!format || format === extensionOf(side.fileUri))) {
    return { path: side.fileUri, mimeType: side.mimeType };
  }
  if (isVideo(take)) throw new AppError('FILE_MISSING');

  const original = await originalSoundOf(take, stepOf(task, 0, 0.05));
  const source = hasEffects
    ? sourceOf(await renderPcm(original, direction, effects, stepOf(task, 0.05, 0.5)))
    : sourceOf(original, direction);
  await requireSpace(encodingBytes(source));
  const path = draft.workPath(`sound.${format ?? 'm4a'}`);
  await (format === 'wav' ? writeWav : writeM4a)(source, path, stepOf(task, 0.5, 1));
  return { path, mimeType: format === 'wav' ? 'audio/wav' : M4A_MIME_TYPE };
}

/** A file of exactly what is heard, named after the take. It may live in `draft`. */
export async function exportTake(
  request: ExportRequest,
  draft: Draft,
  task: Task = {},
): Promise<OutgoingFile> {
  const file = await exportFile(request, draft, task);
  return { ...file, fileName: safeFileName(request.take.name, extensionOf(file.path)) };
}
