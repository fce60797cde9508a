import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { decodeChannels, ffprobe, generate } from '../tests/support/ffmpeg';
import { amplitudeAt, between, hertzOf, peakOf } from '../tests/support/signal';
import { tone } from '../tests/support/sounds';
import {
  consistentTakes,
  downloaded,
  importAudio,
  openLibrary,
  pickFile,
  shown,
  storedFiles,
  takeFiles,
} from './support/app';
import { heardPitches, listen } from './support/listen';
import { expect, test } from './support/test';

/** 400 Hz in the first second, and 100 Hz more in each after it. */
const steps = (seconds = 10) =>
  generate(
    'steps.wav',
    `-f lavfi -i aevalsrc=0.5*sin(2*PI*(400+100*floor(t))*t):d=${seconds}:s=44100`,
  );

/** Opens a take from Library, where it waits at its start. */
async function openSaved(page, path, filter = 'original') {
  await page.goto('/');
  await importAudio(page, path);
  await openLibrary(page);
  await shown(page, `filter-${filter}`).click();
  await shown(page, 'take-row').click();
  await expect(shown(page, 'play-pause')).toHaveAccessibleName('Play');
}

async function pressTimes(locator, key, count) {
  for (let left = count; left > 0; left--) await locator.press(key);
}

test('7: every effect is heard as playback goes on, and the slider keeps to its range', async ({
  page,
}) => {
  await listen(page);
  await page.goto('/');
  await importAudio(page, tone(60, 500));
  const latestPitch = async () => Math.round((await heardPitches(page)).at(-1) / 25) * 25;
  await expect.poll(latestPitch).toBe(500);
  await pressTimes(shown(page, 'speed-slider'), 'ArrowLeft', 7);
  await expect(shown(page, 'speed-slider')).toHaveAttribute('aria-valuenow', '0.5');
  for (let count = 0; count < 6; count++) await shown(page, 'pitch-up').click();
  await expect.poll(latestPitch).toBe(700);
  await shown(page, 'voice-chipmunk').click();
  await expect(shown(page, 'total-pitch')).toContainText('+12 (limit)');
  await expect.poll(latestPitch).toBe(1000);
  await pressTimes(shown(page, 'speed-slider'), 'ArrowRight', 17);
  await expect(shown(page, 'speed-slider')).toHaveAttribute('aria-valuenow', '2');
  await shown(page, 'echo-4').click();
  await shown(page, 'voice-robot').click();
  await expect(shown(page, 'play-pause')).toHaveAccessibleName('Pause');
  const pitches = await heardPitches(page);
  expect(pitches.slice(pitches.findIndex(Boolean))).not.toContain(0);

  const exported = await downloaded(page);
  const [sound] = decodeChannels(exported);
  expect(Number(ffprobe(exported).audio.duration)).toBeCloseTo(30 + 12, 1);
  const part = between(sound, 0.05, 0.45);
  expect(amplitudeAt(part, 737)).toBeGreaterThan(5 * amplitudeAt(part, 707));
  expect(peakOf(sound)).toBeLessThan(1);
});

test('8: handles dragged to 2 s and 4 s loop between them', async ({ page }) => {
  await listen(page);
  await openSaved(page, steps());
  const lane = await shown(page, 'waveform').boundingBox();
  for (const [handle, share] of [
    ['handle-a', 0.2],
    ['handle-b', 0.4],
  ]) {
    const box = await shown(page, handle).boundingBox();
    await shown(page, handle).hover();
    await page.mouse.down();
    await page.mouse.move(lane.x + lane.width * share, box.y + 22, { steps: 6 });
    await page.mouse.up();
  }
  await expect(shown(page, 'section')).toHaveText('Section 0:02.0 to 0:04.0');
  await shown(page, 'loop').click();
  await expect(shown(page, 'position')).toContainText('0:02.0');
  await shown(page, 'play-pause').click();
  await expect.poll(async () => (await heardPitches(page)).length).toBeGreaterThan(110);
  const pitches = (await heardPitches(page)).filter(Boolean).slice(1);
  expect(pitches.filter((pitch) => pitch < 570 || pitch > 730).length).toBeLessThan(
    pitches.length / 10,
  );
  expect(
    pitches.filter((pitch, i) => pitch < 650 && pitches[i - 1] >= 650).length,
  ).toBeGreaterThanOrEqual(4);
  await shown(page, 'direction-toggle').click();
  await expect(shown(page, 'loop')).not.toBeChecked();
});

test('seeking, the mirrored toggle, Space, and playing from the end', async ({ page }) => {
  await openSaved(page, steps());
  const { width } = await shown(page, 'waveform').boundingBox();
  await shown(page, 'waveform').click({ position: { x: width * 0.3, y: 58 } });
  await expect(shown(page, 'position')).toHaveText('0:03.0 / 0:10.0');
  await shown(page, 'direction-toggle').click();
  await expect(shown(page, 'position')).toHaveText('0:07.0 / 0:10.0');
  await expect(shown(page, 'card-reversed')).toBeChecked();
  await page.keyboard.press('Space');
  await expect(shown(page, 'position')).toHaveText('0:10.0 / 0:10.0');
  await expect(shown(page, 'play-pause')).toHaveAccessibleName('Play');
  await expect(shown(page, 'card-reversed')).toBeChecked();
  await page.keyboard.press('Space');
  await expect(shown(page, 'position')).toContainText(/^0:0[0-3]/);
});

test('five minutes zoom far enough for a half-second loop, and a shorter one is refused', async ({
  page,
}) => {
  await openSaved(page, generate('a.wav', '-f lavfi -i sine=d=300:r=8000'));
  await pressTimes(shown(page, 'waveform'), 'ArrowRight', 4);
  while (await shown(page, 'zoom-in').isEnabled()) await shown(page, 'zoom-in').click();
  await shown(page, 'set-a').click();
  await pressTimes(shown(page, 'waveform'), 'ArrowRight', 2);
  await shown(page, 'set-b').click();
  await expect(shown(page, 'loop')).toBeDisabled();
  await shown(page, 'handle-b').press('ArrowRight');
  await expect(shown(page, 'section')).toHaveText('Section 1:00.0 to 1:00.5');
  await shown(page, 'loop').click();
  await expect(shown(page, 'loop')).toBeChecked();
});

test('Save with effects, Save selection and Save as leave the source as it was', async ({
  page,
}) => {
  const source = steps(4);
  await openSaved(page, source, 'reversed');
  await pressTimes(shown(page, 'handle-a'), 'ArrowRight', 30);
  await shown(page, 'save-selection').click();
  await expect.poll(() => takeFiles(page)).toHaveLength(4);
  await shown(page, 'voice-male').click();
  await shown(page, 'save-effects').click();
  await expect.poll(() => takeFiles(page)).toHaveLength(5);
  await shown(page, 'save-as').click();
  const wav = await downloaded(page, () => shown(page, 'dialog-wav').click());
  expect(ffprobe(wav).audio.codec_name).toBe('pcm_s16le');
  expect(hertzOf(between(decodeChannels(wav)[0], 0.2, 0.8))).toBeCloseTo(700 * 2 ** (-4 / 12), -1);

  const takes = await consistentTakes(page);
  await page.goto(
    `/?screen=Result&take=${takes.find((take) => take.madeFromId && take.kind === 'original').id}`,
  );
  const [part] = decodeChannels(await downloaded(page));
  expect(hertzOf(between(part, 0.1, 0.9))).toBeCloseTo(400, 0);

  await page.goto(`/?screen=Result&take=${takes.find((take) => take.kind === 'rendered').id}`);
  await expect(shown(page, 'card-rendered')).toBeVisible();
  await expect(shown(page, 'voice-normal')).toBeChecked();
  await shown(page, 'effects-last').click();
  await expect(shown(page, 'voice-male')).toBeChecked();
  await shown(page, 'open-source').click();
  await shown(page, 'card-original').click();
  expect(readFileSync(await downloaded(page)).equals(readFileSync(source))).toBe(true);
});

test('a cancelled import or render leaves nothing', async ({ page }) => {
  const long = generate('a.wav', '-f lavfi -i anoisesrc=d=120:r=44100 -ac 2');
  await page.goto('/');
  await pickFile(page, long);
  await shown(page, 'result-screen').getByTestId('job-cancel').click();
  await expect(shown(page, 'record-button')).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);

  await importAudio(page, long);
  await shown(page, 'voice-baby').click();
  await shown(page, 'save-effects').click();
  await shown(page, 'job-cancel').click();
  await expect(shown(page, 'job-progress')).toHaveCount(0);
  expect(await consistentTakes(page)).toHaveLength(2);
});

test('any name is shown as typed and shared under a safe one', async ({ page }) => {
  await openSaved(page, tone(1), 'reversed');
  for (const [name, fileName] of [
    ['../a:b*?', '-a-b--.m4a'],
    ['<b>x</b>', '-b-x--b-.m4a'],
    ['🙂'.repeat(60), `${'🙂'.repeat(60)}.m4a`],
  ]) {
    await shown(page, 'rename').click();
    await shown(page, 'rename-input').fill('   ');
    await shown(page, 'rename-save').click();
    await expect(shown(page, 'sheet')).toContainText('Enter a name.');
    await shown(page, 'rename-input').fill(`${name} `);
    await shown(page, 'rename-input').press('Enter');
    await expect(shown(page, 'result-screen').getByRole('heading')).toHaveText(name);
    expect(basename(await downloaded(page))).toBe(fileName);
  }
  await shown(page, 'back').click();
  await shown(page, 'library-search').fill('nothing');
  await expect(page.getByText('No matching takes')).toBeVisible();
  await shown(page, 'library-search').fill('TONE.w');
  await expect(shown(page, 'take-row')).toHaveCount(1);
});

test('a half that is left alone opens, and makes its partner again', async ({ page }) => {
  await openSaved(page, steps(2));
  await shown(page, 'delete').click();
  await shown(page, 'dialog-one').click();
  await shown(page, 'filter-all').click();
  await expect(shown(page, 'take-row')).toHaveText([/Reversed/]);
  await shown(page, 'take-row').click();
  await shown(page, 'make-partner').click();
  await expect(shown(page, 'make-partner')).toHaveCount(0);
  await shown(page, 'card-original').click();
  expect(hertzOf(between(decodeChannels(await downloaded(page))[0], 0.1, 0.9))).toBeCloseTo(400, 0);
  expect(await consistentTakes(page)).toHaveLength(2);
});

test("a reload stays on Result without playing, and the browser's Back leads to Library", async ({
  page,
}) => {
  await page.goto('/');
  await importAudio(page, tone(5));
  await page.goBack();
  await expect(shown(page, 'take-row')).toHaveCount(2);
  await shown(page, 'take-row').first().click();
  await expect(shown(page, 'result-screen')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'play-pause')).toHaveAccessibleName('Play');
  await page.goto('/?screen=Result&take=unknown');
  await expect(shown(page, 'notice')).toContainText('no longer in the Library');
});

test('with a share sheet whose tap has expired, "Ready: Share" appears', async ({ page }) => {
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'userActivation', { value: { isActive: false } });
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => void (window.sharedName = files[0].name);
  });
  await page.goto('/');
  await importAudio(page, tone(1));
  await shown(page, 'share').click();
  await expect(shown(page, 'share-ready')).toBeVisible();
  await page.evaluate(() => (navigator.userActivation.isActive = true));
  await shown(page, 'share-ready').click();
  await expect
    .poll(() => page.evaluate(() => window.sharedName))
    .toMatch(/^\d{4}-\d\d-\d\d \d\d-\d\d-\d\d\.m4a$/);
});
