import { useEffect, useRef, useState } from 'react';

import { toAppError, type AppError } from '../../core/errors';
import { throwIfCancelled } from '../../core/task';
import { exportTake, type ExportRequest } from '../../jobs/exportTake';
import { sharer } from '../../platform/share';
import { inDraft } from '../../takes/draft';

export type Sending =
  | { step: 'preparing'; fraction: number }
  /** The browser shares only from a fresh tap. */
  | { step: 'waitingForTap'; tap(): void };

/** Makes the file of what is heard, hands it to the system, and removes it. */
export function useSending(onError: (error: AppError) => void) {
  const [sending, setSending] = useState<Sending | null>(null);
  const current = useRef<AbortController | null>(null);
  const cancel = () => current.current?.abort();
  useEffect(() => cancel, []);

  async function send(request: ExportRequest, how: 'shareFile' | 'saveFile') {
    cancel();
    const controller = new AbortController();
    current.current = controller;
    const { signal } = controller;
    const show = (next: Sending | null) => current.current === controller && setSending(next);
    let shownFraction = -1;
    const onProgress = (fraction: number) => {
      if (fraction < shownFraction + 0.01) return;
      shownFraction = fraction;
      show({ step: 'preparing', fraction });
    };
    try {
      await inDraft(async (draft) => {
        const file = await exportTake(request, draft, { signal, onProgress });
        show(null);
        throwIfCancelled({ signal });
        while ((await sharer[how](file)) === 'needsTap') {
          await new Promise<void>((tap) => {
            signal.addEventListener('abort', () => tap());
            show({ step: 'waitingForTap', tap });
          });
          throwIfCancelled({ signal });
        }
      });
    } catch (cause) {
      if (!signal.aborted) onError(toAppError(cause));
    } finally {
      show(null);
    }
  }

  return { sending, send, cancel };
}
