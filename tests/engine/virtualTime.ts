const MIN_VIRTUAL_MS = 50;

/** Makes the player's timers follow the sound's clock instead of the wall's. Returns how to advance it. */
export function virtualTimers() {
  const timers = new Set();
  let nowMs = 0;
  for (const [set, clear, repeats] of [
    ['setTimeout', 'clearTimeout', false],
    ['setInterval', 'clearInterval', true],
  ]) {
    const [realSet, realClear] = [globalThis[set], globalThis[clear]];
    globalThis[set] = (run, delayMs = 0) => {
      if (delayMs < MIN_VIRTUAL_MS) return realSet(run, delayMs);
      const timer = { run, dueMs: nowMs + delayMs, everyMs: repeats ? delayMs : null };
      timers.add(timer);
      return timer;
    };
    globalThis[clear] = (timer) => timers.delete(timer) || realClear(timer);
  }
  return (elapsedMs) => {
    nowMs += elapsedMs;
    for (const timer of [...timers].filter(({ dueMs }) => dueMs <= nowMs)) {
      if (timer.everyMs) timer.dueMs += timer.everyMs;
      else timers.delete(timer);
      timer.run();
    }
  };
}
