import { toAppError } from '../core/errors';
import { observable } from '../core/observable';
import type { PickedFile } from '../platform/pick/types';
import { createDraft, type Draft } from '../takes/draft';
import { newId } from '../takes/ids';
import { isRunning, reduceJob, type JobEvent } from './reducer';
import type { Job, JobPlan } from './types';

/** Every job of this launch that has not been dismissed, oldest first. */
export const jobs = observable<readonly Job[]>([]);

const open = new Map<string, { plan: JobPlan; controller: AbortController }>();

export function getJob(id: string): Job | undefined {
  return jobs.get().find((job) => job.id === id);
}

function dispatch(id: string, event: JobEvent): void {
  const job = getJob(id);
  const next = job && reduceJob(job, event);
  if (next && next !== job) jobs.set(jobs.get().map((other) => (other === job ? next : other)));
}

/** Lets go of a job's input, once nothing can need it again. */
async function close(id: string): Promise<void> {
  const plan = open.get(id)?.plan;
  open.delete(id);
  await plan?.draft?.discard();
  await plan?.file?.release().catch(() => {});
}

async function attempt(id: string, plan: JobPlan, takeId: string): Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  open.set(id, { plan, controller });
  const report = (event: JobEvent) => !signal.aborted && dispatch(id, event);
  let draft: Draft | undefined;
  let ending: JobEvent;
  try {
    draft = plan.draft ?? (await createDraft());
    await plan.run({
      draft,
      takeId,
      signal,
      onProgress: (fraction) => report({ type: 'progress', fraction }),
      setState: (state) => report({ type: 'step', state }),
      setPreview: (preview) => report({ type: 'preview', preview }),
    });
    ending = { type: 'done' };
  } catch (cause) {
    ending = signal.aborted ? { type: 'cancelled' } : { type: 'failed', error: toAppError(cause) };
  }
  // The job ends only when its leftovers are gone.
  await (plan.draft ? draft?.clearWork() : draft?.discard());
  if (ending.type === 'failed' && signal.aborted) ending = { type: 'cancelled' };
  const isWorthless = ending.type === 'failed' && ending.error.code === 'TOO_SHORT';
  if (ending.type !== 'failed' || isWorthless) await close(id);
  dispatch(id, ending);
}

export function startJob(plan: JobPlan): Job {
  const { inputUri, type, origin, file = null, takeId = newId(), isRecovered = false } = plan;
  const job: Job = {
    ...{ id: newId(), inputUri, type, origin, takeId, file, isRecovered },
    ...{ state: 'queued', progress: 0, error: null, preview: null },
  };
  jobs.set([...jobs.get(), job]);
  void attempt(job.id, plan, takeId);
  return job;
}

export function cancelJob(id: string): void {
  open.get(id)?.controller.abort();
  if (getJob(id)?.state === 'failed')
    void close(id).then(() => dispatch(id, { type: 'cancelled' }));
}

export function retryJob(id: string): void {
  const [job, plan] = [getJob(id), open.get(id)?.plan];
  if (job?.state !== 'failed' || !plan) return;
  dispatch(id, { type: 'retry' });
  void attempt(id, plan, job.takeId);
}

/** Ends a failed job without letting go of its file, which the caller now owns. */
export function takeOverFile(id: string): PickedFile | null {
  const entry = open.get(id);
  const file = entry?.plan.file ?? null;
  if (entry) entry.plan = { ...entry.plan, file: undefined };
  cancelJob(id);
  return file;
}

export function forgetJob(id: string): void {
  jobs.set(jobs.get().filter((job) => job.id !== id));
}

export function whenSettled(id: string): Promise<Job | undefined> {
  return new Promise((resolve) => {
    const check = () => {
      const job = getJob(id);
      if (job && isRunning(job)) return;
      unsubscribe();
      resolve(job);
    };
    const unsubscribe = jobs.subscribe(check);
    check();
  });
}
