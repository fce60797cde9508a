import { phraseOf, withoutQuietEdges } from '../src/challenge/attempt';
import { slicePcm, sourceOf } from '../src/audio/pcm';
import { toPcm16, wavHeader } from '../src/audio/wav';
import { decodeChannels, generate } from '../tests/support/ffmpeg';
import { fileOf } from '../tests/support/inputs';
import { speech } from '../tests/support/sounds';
import { pcmOf } from '../tests/support/voices';
import { consistentTakes, importAudio, openLibrary, shown, storedFiles } from './support/app';
import { say, withScriptedMicrophone } from './support/microphone';
import { expect, test } from './support/test';

test.use(withScriptedMicrophone);

// A moment of quiet first, as when a person starts to speak.
const afterBreath = (path, filter = 'anull') =>
  generate('said.wav', ['-i', path, '-af', `${filter},adelay=300`]);
const phrase = afterBreath(speech('Good morning sunshine'));
const backwards = afterBreath(phrase, 'areverse');
const unrelated = afterBreath(speech('Where is my banana'));
const score = async (page) => Number(await shown(page, 'score').textContent());

test('a fresh phrase: silent, unrelated and perfect attempts, the best saved with a link', async ({
  page,
}) => {
  await page.goto('/');
  await shown(page, 'start-challenge').click();
  await say(page, phrase);
  await expect(shown(page, 'step-listen')).toBeVisible();
  await shown(page, 'play-slowly').click();
  await say(page, generate('silence.wav', '-f lavfi -i anullsrc -t 0.5'));
  await expect(shown(page, 'notice')).toContainText("We didn't hear anything");
  await say(page, unrelated);
  expect(await score(page)).toBeLessThan(45);
  await shown(page, 'back').click();
  await shown(page, 'dialog-dismiss').click();

  await shown(page, 'try-again').click();
  await say(page, backwards);
  const best = await score(page);
  expect(best).toBeGreaterThanOrEqual(90);
  await expect(shown(page, 'clip-flipped-play')).toHaveAccessibleName(/^Pause/);
  await expect(shown(page, 'attempt').last()).toHaveText(`Best: ${best}`);
  await shown(page, 'save-attempt').click();
  await expect(shown(page, 'save-attempt')).toHaveText('Saved to Library');
  expect(await consistentTakes(page)).toHaveLength(4);
  await openLibrary(page);
  await expect(shown(page, 'take-row').first()).toContainText(`Challenge score ${best}`);
  await shown(page, 'take-row').first().click();
  await expect(shown(page, 'open-source')).toBeVisible();
});

test('a long take is copied piece by piece, and flips back in the right order', async ({
  page,
}) => {
  const source = speech(
    'The quick brown fox, jumps over the lazy dog, and runs far away, into the green forest',
  );
  const { pcm, pieces } = await phraseOf(await withoutQuietEdges(pcmOf(decodeChannels(source)[0])));
  expect(pieces.length).toBeGreaterThan(1);
  await page.goto('/');
  await importAudio(page, source);
  await shown(page, 'challenge').click();
  for (const [index, piece] of pieces.entries()) {
    await expect(shown(page, 'clip-backwards')).toContainText(
      `Piece ${index + 1} of ${pieces.length}`,
    );
    const reversed = sourceOf(slicePcm(pcm, piece), 'reversed');
    const copy = fileOf(
      'piece.wav',
      Buffer.concat([wavHeader(reversed), toPcm16(reversed.read(0, Infinity))]),
    );
    if (index === 0) await say(page, unrelated);
    await say(page, afterBreath(copy), index === 0 ? 'challenge-redo' : 'challenge-record');
    await shown(page, 'challenge-next').click();
  }
  expect(await score(page)).toBeGreaterThanOrEqual(90);
  await expect(shown(page, 'piece-mark')).toHaveText(pieces.map(() => /: (9\d|100)$/));

  await shown(page, 'try-again').click();
  await shown(page, 'challenge-mode').click();
  await expect(shown(page, 'clip-backwards')).toContainText('Backwards');
  // Nobody stops it: it ends by itself, 5 s after the phrase's length.
  await shown(page, 'challenge-record').click();
  await expect(shown(page, 'challenge-screen').getByRole('timer')).toContainText(
    `/ 0:${Math.round(pcm.channels[0].length / 44100 + 5)}`,
  );
  await expect(shown(page, 'step-reveal')).toBeVisible();
});

test('three players play two rounds, and the secret is not given away before the reveal', async ({
  page,
}) => {
  await page.goto('/');
  await shown(page, 'start-challenge').click();
  await shown(page, 'start-party').click();
  await shown(page, 'add-player').click();
  await shown(page, 'player-name').last().fill('<i>Cy');
  await shown(page, 'fewer-rounds').click();
  await shown(page, 'party-next').click();
  const rounds = [
    [
      ['Player 1', phrase],
      ['Player 2', unrelated],
      ['<i>Cy', backwards],
    ],
    [
      ['Player 2', phrase],
      ['<i>Cy', backwards],
      ['Player 1', unrelated],
    ],
  ];
  for (const turns of rounds) {
    for (const [name, sound] of turns) {
      await expect(page.getByText(`Pass the phone to ${name}`)).toBeVisible();
      await shown(page, 'party-next').click();
      await expect(shown(page, 'prompt')).toHaveCount(sound === phrase ? 1 : 0);
      await expect(shown(page, 'clip-source')).toHaveCount(0);
      await say(page, sound);
    }
    await expect(shown(page, 'clip-flipped')).toHaveCount(2);
    await expect(shown(page, 'clip-source')).toHaveCount(0);
    await shown(page, 'party-next').click();
    await expect(shown(page, 'clip-source')).toBeVisible();
    await shown(page, 'party-next').click();
    await expect(shown(page, 'standing').first()).toContainText('<i>Cy');
    if (turns === rounds[0]) await shown(page, 'party-next').click();
  }
  await expect(page.getByText('Well done, <i>Cy!')).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);
});

test('a denied microphone is explained before any count-in', async ({ page, context }) => {
  await context.clearPermissions();
  await page.goto('/');
  await shown(page, 'start-challenge').click();
  await shown(page, 'challenge-record').click();
  await expect(shown(page, 'open-settings')).toBeVisible();
});
