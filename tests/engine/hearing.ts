import { concat } from '../support/signal';
import { virtualTimers } from './virtualTime';

const STEP_FRAMES = 1152;

/** Turns an engine's "play this many frames" into "let this long pass", timers included. */
export function hearing(pull) {
  const advance = virtualTimers();
  return async (durationMs) => {
    const steps = [];
    for (let frames = 0; frames < durationMs * 44.1; frames += STEP_FRAMES) {
      steps.push(await pull(STEP_FRAMES));
      advance(STEP_FRAMES / 44.1);
    }
    return [0, 1].map((channel) => concat(steps.map((step) => step[channel])));
  };
}
