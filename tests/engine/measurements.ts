// What the app's player and renderer must sound like, on any engine. `hear(ms)` lets that much be played.
import { NEUTRAL_EFFECTS, totalPitch } from '../../src/audio/effectSettings';
import { createPlayer } from '../../src/playback/player';
import { renderPcm } from '../../src/playback/render';
import { align, amplitudeAt, between, concat, hertzOf, peakOf, rms } from '../support/signal';

const RATE = 44100;
const wave = (seconds, at) =>
  Float32Array.from({ length: Math.round(seconds * RATE) }, (_, i) => at(i / RATE));
const sine = (seconds, hertz, level = 0.5) =>
  wave(seconds, (t) => level * Math.sin(2 * Math.PI * hertz * t));
const silence = (seconds) => new Float32Array(Math.round(seconds * RATE));
const pcmOf = (...channels) => ({ sampleRate: RATE, channels });
const effectsOf = (change) => ({ ...NEUTRAL_EFFECTS, ...change });
const render = async (pcm, change, side = 'original') =>
  (await renderPcm(pcm, side, effectsOf(change))).channels;
const decibels = (ratio) => 20 * Math.log10(ratio);

/** A sweep whose pitch tells the place: 300 Hz plus 100 Hz a second. */
const sweep = (seconds) =>
  wave(seconds, (t) => 0.5 * Math.sin(2 * Math.PI * (300 * t + 50 * t * t)));
const placeAt = (heard, seconds) =>
  (hertzOf(between(heard, seconds - 0.02, seconds + 0.02)) - 300) / 100;

/** A click is a corner in the wave. */
function sharpestCorner(samples) {
  return peakOf(samples.subarray(2).map((sample, i) => sample - 2 * samples[i + 1] + samples[i]));
}

function quietest30Ms(samples) {
  const windows = Array.from({ length: Math.floor(samples.length / 441) - 3 }, (_, i) =>
    samples.subarray(i * 441, (i + 3) * 441),
  );
  return Math.min(...windows.map(peakOf));
}

function differenceDecibels(expected, actual) {
  const { lagFrames } = align(between(expected, 0.2, 0.4), between(actual, 0.2, 0.4), 1500);
  const [from, to] = [Math.round(0.1 * RATE), expected.length - 4000];
  return decibels(
    rms(expected.subarray(from, to).map((x, i) => x - actual[from + i + lagFrames])) /
      rms(expected),
  );
}

/** Not periodic, so that it lines up with itself in only one way. */
const warble = (seconds) =>
  wave(
    seconds,
    (t) =>
      0.3 * Math.sin(2 * Math.PI * (200 * t + 900 * t * t)) +
      0.2 * Math.sin(9000 * t + 40 * Math.sin(23 * t)),
  );

async function playing(pcm, hear, run, effects = {}) {
  const player = await createPlayer(pcm, { direction: 'original', hasEffects: true });
  player.setEffects(effectsOf(effects));
  await hear(100);
  player.play();
  try {
    return await run(player);
  } finally {
    player.release();
    await hear(400);
  }
}

const worst = (values) => Math.max(...values.map(Math.abs));

/** Each gives figures; limits.ts has the range that each must lie in. */
export const MEASUREMENTS = {
  'speed and pitch are independent over their whole range': async () => {
    const pcm = pcmOf(...[440, 880].map((hertz) => concat([sine(2, hertz), silence(0.3)])));
    const [cents, lengths, edges, leaks] = [[], [], [], []];
    const pitches = [[-6, 'male'], [-6], [-1], [0], [3], [6], [0, 'baby'], [6, 'chipmunk']];
    for (const speed of [0.5, 0.7, 0.9, 1, 1.1, 1.5, 2]) {
      for (const [pitchSemitones, voice = 'normal'] of pitches) {
        const effects = effectsOf({ speed, pitchSemitones, voice });
        const ratio = 2 ** (totalPitch(effects).semitones / 12);
        const channels = await render(pcm, effects);
        const [left, right] = channels.map((channel) => between(channel, 0.1, 0.9));
        cents.push(
          1200 * Math.log2(hertzOf(left) / 440 / ratio),
          1200 * Math.log2(hertzOf(right) / 880 / ratio),
        );
        lengths.push(channels[0].length / 44.1 - 2300 / speed);
        edges.push(channels[0].findLastIndex((x) => x > 0.25) / 44.1 - 2000 / speed);
        leaks.push(
          decibels(amplitudeAt(left, 880 * ratio) / 0.5),
          decibels(amplitudeAt(right, 440 * ratio) / 0.5),
        );
      }
    }
    return {
      pitchErrorCents: worst(cents),
      lengthErrorMs: worst(lengths),
      edgeShiftMs: worst(edges),
      leakDecibels: Math.max(...leaks),
    };
  },

  'the last word of five minutes is whole': async () => {
    const bed = concat(Array(299).fill(sine(1, 200, 0.05)));
    const [heard] = await render(pcmOf(concat([bed, silence(0.7), sine(0.3, 1000)])), {
      speed: 0.9,
      pitchSemitones: 2,
    });
    const [first, last] = [heard.findIndex((x) => x > 0.25), heard.findLastIndex((x) => x > 0.25)];
    return {
      wordMs: (last - first) / 44.1,
      endErrorMs: Math.abs(last / 44.1 - 300_000 / 0.9),
    };
  },

  'echo has its delays and decay, and its tail is saved': async () => {
    const burst = concat([silence(0.04), sine(0.04, 1000, 0.2), silence(0.02)]);
    const [levels, delays, tails] = [[], [], []];
    for (const echoDepth of [1, 2, 3, 4]) {
      const [heard] = await render(pcmOf(burst), { echoDepth });
      const [delay, feedback] = [0.12 * echoDepth, 0.15 + 0.15 * echoDepth];
      const repeat = (count) => between(heard, count * delay, count * delay + 0.1);
      for (const count of [1, 2, 3, 5]) {
        levels.push(100 * (rms(repeat(count)) / rms(burst) / feedback ** count - 1));
        delays.push(align(burst, repeat(count), 300).lagFrames / 44.1);
      }
      tails.push(decibels(peakOf(heard.subarray(-0.1 * RATE)) / 0.2));
    }
    return {
      levelErrorPercent: worst(levels),
      delayErrorMs: worst(delays),
      lastRepeatDecibels: Math.max(...tails),
    };
  },

  'robot has sidebands at 30 Hz and no carrier': async () => {
    const heard = between((await render(pcmOf(sine(1.5, 1000)), { voice: 'robot' }))[0], 0.2, 1.2);
    return {
      lower: amplitudeAt(heard, 970),
      upper: amplitudeAt(heard, 1030),
      carrierDecibels: decibels(amplitudeAt(heard, 1000) / 0.5),
    };
  },

  'nothing clips, and echo is turned down no further than it must be': async (hear) => {
    const square = sine(6, 250, 1).map(Math.sign);
    const peaks = [];
    for (const source of [sine(6, 1000, 1), square]) {
      for (const effects of [
        { echoDepth: 4 },
        { echoDepth: 1, speed: 0.5 },
        { pitchSemitones: 5 },
        { echoDepth: 3, voice: 'robot', speed: 2 },
      ]) {
        peaks.push(peakOf((await render(pcmOf(source), effects))[0]));
      }
    }
    await playing(pcmOf(sine(20, 1000, 0.95)), hear, async (player) => {
      for (const echoDepth of [0, 0, 4, 1, 3, 0]) {
        player.setEffects(effectsOf({ echoDepth }));
        peaks.push(peakOf((await hear(1500))[0]));
      }
    });
    const [quiet] = await render(pcmOf(sine(2, 1000, 0.1)), { echoDepth: 4 });
    return {
      highestPeak: Math.max(...peaks),
      quietTakeGain: peakOf(between(quiet, 0.1, 0.4)) / 0.1,
    };
  },

  'neutral playback is the source, and a render is what is heard': async (hear) => {
    const source = warble(2);
    const pcm = pcmOf(source, source);
    const heardWith = async (effects) => (await playing(pcm, hear, () => hear(3000), effects))[1];
    const effects = { speed: 1.3, pitchSemitones: -3, echoDepth: 2 };
    const reversed = await playing(pcm, hear, async (player) => {
      player.pause();
      player.setDirection('reversed');
      await hear(300);
      player.play();
      return (await hear(2200))[0];
    });
    return {
      neutralDecibels: differenceDecibels(source, await heardWith({})),
      reversedDecibels: differenceDecibels(source.slice().reverse(), reversed),
      renderDecibels: differenceDecibels(
        between((await render(pcm, effects))[1], 0, 2.8),
        await heardWith(effects),
      ),
    };
  },

  'every change is heard within 100 ms, with no gap and no click': async (hear) => {
    const [cents, places, echoes, all] = [[], [], [], []];
    let robotCarrier;
    await playing(pcmOf(sine(30, 440)), hear, async (player) => {
      await hear(200);
      const heard = [];
      const after = async (change) => {
        player.setEffects(effectsOf(change));
        heard.push((await hear(300))[0]);
        return between(heard.at(-1), 0.1, 0.2);
      };
      for (const change of [
        { pitchSemitones: 6 },
        { pitchSemitones: -6 },
        { voice: 'chipmunk' },
        { voice: 'male', speed: 2 },
        { voice: 'female', speed: 0.5 },
        { voice: 'baby' },
        {},
      ]) {
        const wanted = 440 * 2 ** (totalPitch(effectsOf(change)).semitones / 12);
        cents.push(1200 * Math.log2(hertzOf(await after(change)) / wanted));
      }
      robotCarrier = amplitudeAt(await after({ voice: 'robot' }), 440);
      for (const echoDepth of [1, 4, 2, 0]) await after({ echoDepth });
      all.push(concat(heard));
    });
    await playing(pcmOf(sweep(10)), hear, async (player) => {
      const heard = [(await hear(2000))[0]];
      const changes = [
        () => player.setEffects(effectsOf({ speed: 2 })),
        () => player.setEffects(effectsOf({ speed: 0.5 })),
        () => player.setDirection('reversed'),
        () => player.setEffects(effectsOf({})),
        () => player.seek(3000),
        () => player.setDirection('original'),
      ];
      for (const change of changes) {
        change();
        const [fromMs, { direction, effects }] = [player.positionMs(), player.getState()];
        heard.push((await hear(400))[0]);
        for (const seconds of [0.1, 0.35]) {
          const wanted = fromMs / 1000 + seconds * effects.speed;
          places.push(
            1000 *
              (placeAt(heard.at(-1), seconds) - (direction === 'original' ? wanted : 10 - wanted)),
          );
        }
      }
      all.push(concat(heard).subarray(4410));
    });
    for (const echoDepth of [1, 2, 3, 4]) {
      await playing(pcmOf(concat([sine(0.6, 500, 0.2), silence(2)])), hear, async (player) => {
        await hear(680);
        player.setEffects(effectsOf({ echoDepth }));
        const first = (await hear(300))[0].findIndex((sample) => sample > 0.02);
        echoes.push(first < 0 ? Infinity : first / 44.1);
      });
    }
    return {
      pitchErrorCents: worst(cents),
      placeErrorMs: worst(places),
      robotCarrier,
      echoAfterMs: worst(echoes),
      corner: Math.max(...all.map(sharpestCorner)),
      quietest: Math.min(...all.map(quietest30Ms)),
    };
  },

  'a loop from 2 s to 4 s holds under speed changes and does not click': (hear) =>
    playing(pcmOf(sweep(6)), hear, async (player) => {
      player.setLoop({ startMs: 2000, endMs: 4000 });
      const parts = [];
      for (const speed of [1, 2, 0.5, 1, 1]) {
        player.setEffects(effectsOf({ speed }));
        parts.push((await hear(2000))[0]);
      }
      const heard = concat(parts);
      const places = Array.from({ length: 195 }, (_, i) => placeAt(heard, 0.1 + i * 0.05));
      const jumps = places.filter(
        (place, i) => place < 2.5 && places[i - 3] > 3.5 && !(places[i - 1] < 2.5),
      ).length;
      player.setDirection('reversed');
      const loopsAfterToggle = Number(player.getState().loop !== null);
      player.setLoop({ startMs: 1000, endMs: 1499 });
      const shortLoops = Number(player.getState().loop !== null);
      return {
        earliest: Math.min(...places),
        latest: Math.max(...places),
        jumps,
        corner: sharpestCorner(heard.subarray(4410)),
        shortLoops,
        loopsAfterToggle,
      };
    }),
};
