import { stepOf, throwIfCancelled, together, type Task } from '../../core/task';
import type { TimeRange } from '../../core/time';
import { files } from '../../platform/files';
import { copyFile } from '../../platform/files/contents';
import type { AppPath, Uri } from '../../platform/files/types';
import type { PickedFile } from '../../platform/pick/types';
import { commitTakes } from '../../takes/commit';
import { newId } from '../../takes/ids';
import { nameFor, REQUEST_NOTE, type Request } from '../request';
import { startJob } from '../runner';
import { requireSpace } from '../space';
import type { Job, JobContext } from '../types';
import { inspectClip, type Clip } from './clip';
import { finishCut, roughCuts, type RoughCut } from './rearrange';

/** One file to another, with no library. */
export async function reverseVideo(
  inputUri: Uri,
  outputUri: AppPath,
  maxHeight = 720,
  task: Task = {},
) {
  const clip = await inspectClip(inputUri, null, maxHeight);
  const [cut] = await roughCuts(clip, [['reversed']], outputUri, stepOf(task, 0, 0.65));
  const { durationMs, width, height } = await finishCut(
    clip,
    cut,
    outputUri,
    stepOf(task, 0.65, 1),
  );
  await files.remove(cut.path);
  return { durationMs, sizeBytes: (await files.sizeBytes(outputUri)) ?? 0, width, height };
}

/** `originalUri` stays where it is while the result plays; the draft's input moves into the library. */
async function previewAndSave(
  clip: Clip,
  cut: RoughCut,
  request: Request,
  originalUri: Uri,
  context: JobContext,
): Promise<void> {
  const { draft, takeId } = context;
  const { durationMs } = clip;
  const name = nameFor(request);
  context.setPreview({ type: 'video', name, originalUri, reversedUri: cut.path, durationMs });
  context.setState('encoding');
  const path = draft.workPath('reversed.mp4');
  const reversed = await finishCut(clip, cut, path, stepOf(context, 0.65, 1));
  const { createdAt, importedName, mimeType } = request;
  const { width, height } = request.keepsInput ? clip.picture : clip.size;
  const original = { path: draft.path(request.input), mimeType, durationMs, width, height };
  const originalId = newId();
  throwIfCancelled(context);
  await commitTakes(draft, [
    {
      ...original,
      createdAt,
      importedName,
      id: originalId,
      kind: 'video_original',
      sourceId: takeId,
    },
    {
      ...reversed,
      createdAt,
      importedName,
      id: takeId,
      kind: 'video_reversed',
      sourceId: originalId,
    },
  ]);
}

/** For a job that an earlier launch left unfinished. */
export async function reverseDraftedVideo(request: Request, context: JobContext): Promise<void> {
  const { draft } = context;
  const clip = await inspectClip(draft.path(request.input), null);
  context.setState('reversing');
  const [cut] = await roughCuts(
    clip,
    [['reversed']],
    draft.workPath('cut'),
    stepOf(context, 0, 0.65),
  );
  await previewAndSave(clip, cut, request, clip.uri, context);
}

async function importVideo(file: PickedFile, part: TimeRange | null, context: JobContext) {
  const { draft, takeId } = context;
  context.setState('decoding');
  const clip = await inspectClip(file.uri, part);
  const request: Request = {
    type: 'video',
    takeId,
    createdAt: new Date().toISOString(),
    input: part ? 'input.mp4' : `input.${clip.info.extension}`,
    mimeType: part ? 'video/mp4' : clip.info.mimeType,
    keepsInput: !part,
    importedName: file.name,
    isFromMicrophone: false,
    durationMs: clip.durationMs,
  };
  const [input, scratch] = [draft.path(request.input), draft.workPath('cut')];
  context.setState('reversing');
  let cuts: RoughCut[];
  if (part) {
    // Only the chosen part is kept, so its original is made like its reversal.
    cuts = await roughCuts(clip, [['reversed'], ['original']], scratch, stepOf(context, 0, 0.45));
    await finishCut(clip, cuts[1], input, stepOf(context, 0.45, 0.65));
  } else {
    await requireSpace(clip.info.sizeBytes);
    [cuts] = await together<[RoughCut[], void]>(
      context,
      (signal) => roughCuts(clip, [['reversed']], scratch, { ...stepOf(context, 0, 0.65), signal }),
      (signal) => copyFile(file.uri, input, { signal }),
    );
  }
  await draft.writeNote(REQUEST_NOTE, request);
  await previewAndSave(clip, cuts[0], request, cuts[1]?.path ?? file.uri, context);
}

export function startVideoImport(file: PickedFile, part: TimeRange | null = null): Job {
  const run = (context: JobContext) => importVideo(file, part, context);
  return startJob({ type: 'video', origin: 'import', inputUri: file.uri, file, run });
}
