import { envelopeOf } from '../audio/echo';
import { ECHO_DEPTHS, NEUTRAL_EFFECTS } from '../audio/effectSettings';
import { durationMsOf, frameAt, SAMPLE_RATE, sourceOf, type Pcm } from '../audio/pcm';
import { Tape } from '../audio/tape';
import { toAppError } from '../core/errors';
import { MIN_LOOP_MS } from '../core/limits';
import { observable } from '../core/observable';
import type { Direction, TimeRange } from '../core/time';
import { audioOutput } from '../platform/audio-output';
import { createEffectsGraph, fadeTo } from './effectsGraph';
import { headroomGain } from './headroom';
import { Run } from './run';
import { restStage, takeStage } from './stage';
import type { Player, PlayerState } from './types';

const TICK_MS = 50;
/** Stretching may put the last sound this far past its time. */
const END_GRACE_MS = 40;
const RELEASE_DELAY_MS = 250;

interface Options {
  direction: Direction;
  /** Without them only speed and pitch apply, and the player costs next to nothing. */
  hasEffects?: boolean;
}

const framesOf = ({ startMs, endMs }: TimeRange) => ({
  startFrame: frameAt(startMs, SAMPLE_RATE),
  endFrame: frameAt(endMs, SAMPLE_RATE),
});

/** `original` is the sound the right way round. Rejects with PLAYBACK_FAILED. */
export async function createPlayer(original: Pcm, options: Options): Promise<Player> {
  const engine = await audioOutput
    .live()
    .catch((cause: unknown) => Promise.reject(toAppError(cause, 'PLAYBACK_FAILED')));
  const durationMs = durationMsOf(original);
  const state = observable<PlayerState>({
    isPlaying: false,
    direction: options.direction,
    effects: NEUTRAL_EFFECTS,
    loop: null,
  });
  const lifetime = new AbortController();
  const master = engine.createGain(1);
  master.connect(engine.destination);
  const graph = options.hasEffects
    ? createEffectsGraph(engine, { effects: NEUTRAL_EFFECTS, gain: 1 }, ECHO_DEPTHS)
    : null;
  graph?.output.connect(master);

  let envelope: Float32Array | null = null;
  let run: Run | null = null;
  let restingMs = 0;
  let ticker: ReturnType<typeof setInterval> | undefined;

  const runMs = (current: Run) => (current.sourceFrame() * 1000) / SAMPLE_RATE;
  const positionMs = () => (run ? Math.min(durationMs, runMs(run)) : restingMs);
  const applyEffects = (next: PlayerState) =>
    graph?.set(next.effects, headroomGain(envelope, next));

  function tick() {
    if (!run) return;
    if (runMs(run) < durationMs + END_GRACE_MS) return run.feed();
    // The echo rings on.
    moveTo(durationMs, { isPlaying: false });
  }

  /** Every change of place or of what is playing goes through here. */
  function moveTo(wantedMs: number, change: Partial<PlayerState> = {}) {
    if (lifetime.signal.aborted) return;
    const next = { ...state.get(), ...change };
    const { loop, effects } = next;
    const isOutside = loop && (wantedMs < loop.startMs || wantedMs >= loop.endMs);
    restingMs = isOutside ? loop.startMs : Math.max(0, Math.min(durationMs, wantedMs));
    const fadesIn = run !== null || restingMs > 0;
    run?.end();
    run = null;
    clearInterval(ticker);
    if (next.isPlaying) {
      const source = sourceOf(original, next.direction);
      const tape = new Tape(source, frameAt(restingMs, SAMPLE_RATE), loop && framesOf(loop));
      run = new Run(engine, tape, source.channelCount, graph?.input ?? master, {
        effects,
        fadesIn,
      });
      ticker = setInterval(tick, TICK_MS);
    } else {
      restStage(player);
    }
    if ('loop' in change) applyEffects(next);
    state.set(next);
  }

  const player: Player = {
    durationMs,
    getState: state.get,
    subscribe: state.subscribe,
    positionMs,
    play() {
      if (run || lifetime.signal.aborted) return;
      takeStage(player);
      fadeTo(engine, master, 1);
      moveTo(restingMs >= durationMs ? 0 : restingMs, { isPlaying: true });
    },
    pause() {
      // Only an echo needs muting; a run fades by itself.
      if (graph) fadeTo(engine, master, 0);
      if (run) moveTo(positionMs(), { isPlaying: false });
    },
    seek: (toMs) => moveTo(toMs),
    setDirection(direction) {
      if (direction === state.get().direction) return;
      moveTo(durationMs - positionMs(), { direction, loop: null });
    },
    setEffects(effects) {
      run?.setEffects(effects);
      state.set({ ...state.get(), effects });
      applyEffects(state.get());
    },
    setLoop(section) {
      const loop = section && section.endMs - section.startMs >= MIN_LOOP_MS ? section : null;
      if (loop || state.get().loop) moveTo(positionMs(), { loop });
    },
    release() {
      player.pause();
      lifetime.abort();
      restStage(player, true);
      setTimeout(() => {
        graph?.release();
        master.disconnect();
      }, RELEASE_DELAY_MS);
    },
  };

  const adoptEnvelope = (measured: Float32Array) => {
    envelope = measured;
    applyEffects(state.get());
  };
  if (graph) envelopeOf(original, { signal: lifetime.signal }).then(adoptEnvelope, () => {});
  return player;
}
