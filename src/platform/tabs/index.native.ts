import type { Tabs } from './types';

const queues = new Map<string, Promise<unknown>>();
const claims = new Set<string>();

export const tabs: Tabs = {
  exclusive(name, work) {
    const turn = (queues.get(name) ?? Promise.resolve()).then(work, work);
    queues.set(name, turn);
    return turn;
  },

  async claim(name) {
    if (claims.has(name)) return null;
    claims.add(name);
    return () => void claims.delete(name);
  },

  announceChange() {},
  onChange() {},
};
