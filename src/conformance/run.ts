import { AppError } from '../core/errors';
import { inDraft } from '../takes/draft';
import { CHECKS } from './checks';

export interface CheckResult {
  name: string;
  hasPassed: boolean;
  detail: string;
  durationMs: number;
}

/** Tries every primitive of the platform on known input. The report is for developers, so it stays English. */
export async function runChecks(onResult: (result: CheckResult) => void): Promise<void> {
  for (const [name, check] of Object.entries(CHECKS)) {
    const startMs = performance.now();
    const outcome = await inDraft(check).then(
      (detail) => ({ hasPassed: true, detail }),
      (error: unknown) => {
        const cause = error instanceof AppError && error.details.cause;
        return {
          hasPassed: false,
          detail: cause ? `${error.code}: ${String(cause)}` : String(error),
        };
      },
    );
    onResult({ name, ...outcome, durationMs: Math.round(performance.now() - startMs) });
  }
}
