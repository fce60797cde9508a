import { proxy } from 'comlink';

import { AppError } from '../../core/errors';
import { throwIfCancelled, type Task } from '../../core/task';
import { blobOf } from '../files/blobs.web';
import { writing } from '../files/contents';
import { lazyWorker } from '../lazyWorker.web';
import type { Transcoder } from './transcode.worker';
import type { VideoCodec } from './types';

const inWorker = lazyWorker<Transcoder>(
  () => new Worker(new URL('./transcode.worker', window.location.href)),
);

export const videoCodec: VideoCodec = {
  allIdrAttempts: 2,

  async transcode(request, task: Task) {
    const input = await blobOf(request.inputUri);
    await writing(request.outputPath, async (writer) => {
      // An error loses its code on the way to the worker and back, so it is kept on this side.
      let writeError: unknown;
      const host = {
        write: (bytes: Uint8Array, atByte: number) =>
          writer
            .write(bytes, atByte)
            .catch((error: unknown) => Promise.reject((writeError = error))),
        /** Answers whether to go on. */
        report(fraction: number) {
          task.onProgress?.(fraction);
          return !task.signal?.aborted;
        },
      };
      const failure = await inWorker((worker) => worker.transcode(input, request, proxy(host)));
      throwIfCancelled(task);
      if (failure) throw writeError ?? new AppError(failure.code, { cause: failure.message });
    });
  },
};
