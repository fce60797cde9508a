/** Lets the first screen and the first job load before the rest is fetched. */
const REGISTER_AFTER_MS = 1000;

/** Keeps a copy of the whole app, codecs included, for use without a network. */
export function keepForOffline(): void {
  // Private windows and plain http have no service workers; the app then needs its server.
  const register = () => navigator.serviceWorker?.register('sw.js').catch(() => {});
  if (!__DEV__) setTimeout(register, REGISTER_AFTER_MS);
}
