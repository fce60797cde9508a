import type { Tabs } from './types';

const PREFIX = 'voice-reversal-recorder';
const channel = new BroadcastChannel(PREFIX);

export const tabs: Tabs = {
  exclusive: async (name, work) => await navigator.locks.request(`${PREFIX}/${name}`, work),

  claim: (name) =>
    new Promise((resolve, reject) => {
      const holdUntilReleased = (lock: Lock | null) =>
        lock ? new Promise<void>((release) => resolve(release)) : resolve(null);
      navigator.locks
        .request(`${PREFIX}/${name}`, { ifAvailable: true }, holdUntilReleased)
        .catch(reject);
    }),

  announceChange: () => channel.postMessage(null),
  onChange: (listener) => channel.addEventListener('message', listener),
};
