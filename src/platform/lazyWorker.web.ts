import { wrap, type Remote } from 'comlink';

/** Runs calls in a worker that starts on first use. A call rejects if the worker cannot load. */
export function lazyWorker<Api>(create: () => Worker) {
  let running: { api: Remote<Api>; failures: Set<(error: Error) => void> } | null = null;
  const start = () => {
    const worker = create();
    const failures = new Set<(error: Error) => void>();
    worker.onerror = (event) => {
      event.preventDefault();
      running = null;
      worker.terminate();
      failures.forEach((fail) => fail(new Error(event.message || 'A worker did not load')));
    };
    return { api: wrap<Api>(worker), failures };
  };
  return <Result>(call: (api: Remote<Api>) => Promise<Result> | Result): Promise<Result> =>
    new Promise((resolve, reject) => {
      const { api, failures } = (running ??= start());
      failures.add(reject);
      Promise.resolve(call(api))
        .then(resolve, reject)
        .finally(() => failures.delete(reject));
    });
}
