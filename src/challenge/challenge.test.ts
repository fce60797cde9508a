import * as fc from 'fast-check';

import { pcmOf, seededRandom, syntheticSpeakers, trial } from '../../tests/support/voices';
import { imitatorsOf, speakerOf, standings } from './party';
import { cutIntoPieces } from './pieces';
import { scoreAttempt } from './score';

test('the score judges the words, not the voice', async () => {
  const random = seededRandom(99);
  const speakers = syntheticSpeakers(['en', 'fr', 'hi', 'it'], random);
  const scores = { right: [], half: [], wrong: [], humming: [], noise: [], silence: [] };
  for (let count = 0; count < 11; count++) {
    const clips = trial(speakers, random);
    for (const kind of Object.keys(scores))
      scores[kind].push((await scoreAttempt(pcmOf(clips.source), pcmOf(clips[kind]))).score);
  }
  const [right, half, wrong] = [scores.right, scores.half, scores.wrong].map(
    (all) => [...all].sort((a, b) => a - b)[5],
  );
  expect(scores.right.filter((score, index) => score <= scores.wrong[index])).toEqual([]);
  expect([right >= 70, half < right, half > wrong, wrong <= 35]).toEqual([true, true, true, true]);
  expect(Math.max(...scores.humming, ...scores.noise, ...scores.silence)).toBeLessThanOrEqual(20);
});

test('pieces last 1 to 3 s and cover the sound', () => {
  const envelopes = fc.float32Array({
    min: 0.5,
    max: 1,
    noNaN: true,
    minLength: 50,
    maxLength: 1000,
    size: 'max',
  });
  const property = fc.property(envelopes, (envelope) => {
    const pieces = cutIntoPieces(envelope, envelope.length * 20);
    expect([...pieces.map(({ startMs }) => startMs), envelope.length * 20]).toEqual([
      0,
      ...pieces.map(({ endMs }) => endMs),
    ]);
    expect(
      pieces.filter(({ startMs, endMs }) => endMs - startMs < 1000 || endMs - startMs > 3000),
    ).toEqual([]);
  });
  fc.assert(property, { seed: 10, numRuns: 40 });
});

test('a cut falls in a pause', () => {
  const [{ endMs }] = cutIntoPieces(new Float32Array(200).fill(1).fill(0, 80, 90), 4000);
  expect(endMs > 1600 && endMs < 1800).toBe(true);
});

test('everyone but the speaker imitates, and the board ranks averages', () => {
  expect([speakerOf(4, 3), imitatorsOf(4, 3)]).toEqual([1, [2, 0]]);
  const rounds = [
    new Map([
      [1, 60],
      [2, 50],
    ]),
    new Map([
      [2, 70],
      [0, 40],
    ]),
  ];
  expect(standings(rounds, 3)).toEqual([
    { player: 1, average: 60, place: 1 },
    { player: 2, average: 60, place: 1 },
    { player: 0, average: 40, place: 3 },
  ]);
});
