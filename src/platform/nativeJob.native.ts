import { MEDIA_CODEC_ERROR_CODES, mediaCodec } from '../../modules/media-codec';
import { AppError } from '../core/errors';
import { throwIfCancelled, type Task } from '../core/task';

let jobCount = 0;

/** Runs one call of the native module with progress, cancel and the app's errors. */
export async function runNativeJob(start: (jobId: string) => Promise<void>, task: Task) {
  throwIfCancelled(task);
  const jobId = String(++jobCount);
  const progress = mediaCodec.addListener('onProgress', (event) => {
    if (event.jobId === jobId) task.onProgress?.(event.progress);
  });
  const cancel = () => void mediaCodec.cancel(jobId);
  task.signal?.addEventListener('abort', cancel);
  try {
    await start(jobId);
    throwIfCancelled(task);
  } catch (cause) {
    const code = MEDIA_CODEC_ERROR_CODES.find((known) => known === (cause as AppError).code);
    throw new AppError(code ?? 'ENCODE_FAILED', { cause });
  } finally {
    progress.remove();
    task.signal?.removeEventListener('abort', cancel);
  }
}
