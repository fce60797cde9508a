import type { AppPath } from '../platform/files/types';
import { createDraft } from '../takes/draft';
import { newId } from '../takes/ids';
import { REQUEST_NOTE, type Request } from './request';
import { reverseDraftedAudio } from './reverseAudio';
import { startJob } from './runner';
import type { Job } from './types';

export interface RecordingDraft {
  /** Where to record. From the first sample on, a launch after a crash recovers it. */
  path: AppPath;
  reverse(): Job;
  discard(): Promise<void>;
}

export async function createRecordingDraft(): Promise<RecordingDraft> {
  const draft = await createDraft();
  const request: Request = {
    type: 'audio',
    takeId: newId(),
    createdAt: new Date().toISOString(),
    input: 'input.wav',
    mimeType: 'audio/wav',
    keepsInput: false,
    importedName: null,
    isFromMicrophone: true,
    durationMs: 0,
  };
  try {
    await draft.writeNote(REQUEST_NOTE, request);
  } catch (error) {
    await draft.discard();
    throw error;
  }
  const path = draft.path(request.input);
  return {
    path,
    reverse: () =>
      startJob({
        type: 'audio',
        origin: 'recording',
        inputUri: path,
        takeId: request.takeId,
        draft,
        run: (context) => reverseDraftedAudio(request, context),
      }),
    discard: () => draft.discard(),
  };
}
