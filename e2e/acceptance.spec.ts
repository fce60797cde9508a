import { decodeChannels, ffprobe, generate } from '../tests/support/ffmpeg';
import { align, between, rms } from '../tests/support/signal';
import { judgeReversal, speech, stereoSweeps, toneThenSilence } from '../tests/support/sounds';
import {
  downloaded,
  importAudio,
  openLibrary,
  pickFile,
  record,
  savedResult,
  shown,
  storedFiles,
  takeFiles,
} from './support/app';
import { launchOptions } from './support/chromium';
import { heardLevels, listen } from './support/listen';
import { expect, test } from './support/test';

const spoken = speech();
test.use({ launchOptions: launchOptions({ microphoneWav: spoken }) });

test('1: a fresh library is empty and leads to Record', async ({ page }) => {
  await page.goto('/');
  await shown(page, 'tab-library').click();
  await expect(page.getByText('No takes yet')).toBeVisible();
  await shown(page, 'library-record').click();
  await expect(shown(page, 'record-button')).toBeVisible();
});

test.describe('with the microphone denied', () => {
  test.use({ permissions: [] });

  test('2: a notice offers the settings, and import still works', async ({ page }) => {
    await page.goto('/');
    await shown(page, 'record-button').click();
    await expect(shown(page, 'notice')).toContainText('Microphone access is off');
    await page.getByRole('button', { name: 'Open settings' }).click();
    await expect(shown(page, 'sheet')).toContainText('address bar');
    await shown(page, 'dialog-dismiss').click();
    await importAudio(page, toneThenSilence());
    expect(await storedFiles(page, 'drafts/')).toEqual([]);
  });
});

test('3: ten recorded seconds become a named pair that survives a reload', async ({ page }) => {
  await page.goto('/');
  await record(page, 10);
  await expect(shown(page, 'card-original')).toContainText(/0:1[01]/);
  await expect(shown(page, 'card-reversed')).toContainText(/0:1[01]/);
  const reversed = await downloaded(page);
  await shown(page, 'card-original').click();
  const original = await downloaded(page);
  const verdict = judgeReversal(original, reversed);
  expect(verdict.format).toBe('aac 44100 Hz x1');
  // The length that ffmpeg reads for the original is rounded, and the mirror moves with it.
  expect(verdict.lagMs).toBeLessThan(0.1);
  expect(verdict.correlation).toBeGreaterThan(0.98);
  // Unprocessed: the microphone's sound is as loud in the take as in the room.
  const level = rms(decodeChannels(original)[0]) / rms(decodeChannels(spoken)[0]);
  expect(level).toBeGreaterThan(0.8);
  expect(level).toBeLessThan(1.2);

  await shown(page, 'back').click();
  await page.reload();
  const row = (kind) =>
    new RegExp(`^\\d{4}-\\d\\d-\\d\\d \\d\\d:\\d\\d:\\d\\d${kind}0:1[01]\\d+ KB`);
  await expect(shown(page, 'take-row')).toHaveText([row('Reversed'), row('Original')]);
});

test('4: the silence comes before the tone, in the speaker and in the file', async ({ page }) => {
  await listen(page);
  await page.goto('/');
  await importAudio(page, toneThenSilence());
  await expect(shown(page, 'position')).toHaveText('0:02.0 / 0:02.0');
  const levels = await heardLevels(page);
  const firstLoud = levels.findIndex((level) => level > 0.1);
  expect(firstLoud).toBeGreaterThanOrEqual(9);
  expect(levels.filter((level) => level > 0.1).length).toBeGreaterThanOrEqual(9);

  const [exported] = decodeChannels(await downloaded(page));
  expect(rms(between(exported, 0, 0.95))).toBeLessThan(0.001);
  expect(rms(between(exported, 1.05, 1.95))).toBeCloseTo(0.354, 1);
});

test('5: a recording stops by itself at 5:00', async ({ page }) => {
  // Every chunk from the microphone arrives 60 times, so that five minutes pass in five seconds.
  await page.addInitScript(() => {
    const { set } = Object.getOwnPropertyDescriptor(MessagePort.prototype, 'onmessage');
    Object.defineProperty(MessagePort.prototype, 'onmessage', {
      set(listener) {
        const repeat = (event) => {
          for (let left = event.data?.isLast === false ? 60 : 1; left > 0; left--) listener(event);
        };
        set.call(this, listener && repeat);
      },
    });
  });
  await page.goto('/');
  await shown(page, 'record-button').click();
  await savedResult(page);
  await expect(shown(page, 'card-reversed')).toContainText('5:00');
  const exported = await downloaded(page);
  expect(Number(ffprobe(exported).audio.duration)).toBeCloseTo(300, 3);

  await page.goto('/');
  await importAudio(page, exported);
  await expect(shown(page, 'card-original')).toContainText('5:00');
});

test('6: six minutes are refused, and leave nothing', async ({ page }) => {
  await page.goto('/');
  await pickFile(page, generate('long.mp3', '-f lavfi -i sine=d=360:r=8000 -b:a 16k'));
  await expect(shown(page, 'notice')).toContainText('Audio must be 5 minutes or shorter.');
  expect(await storedFiles(page)).toEqual([]);
});

test('10 and 11: the filter, and deleting a pair', async ({ page }) => {
  for (const file of [toneThenSilence(), stereoSweeps(1)]) {
    await page.goto('/');
    await importAudio(page, file);
  }
  await openLibrary(page);
  await shown(page, 'filter-reversed').click();
  await expect(shown(page, 'take-row')).toHaveText([/Reversed/, /Reversed/]);
  await shown(page, 'filter-original').click();
  await expect(shown(page, 'take-row')).toHaveText([/Originalsweeps/, /Originaltone/]);

  const kilobytesUsed = async () => {
    await shown(page, 'tab-more').click();
    const text = await shown(page, 'storage-used').textContent();
    await shown(page, 'tab-library').click();
    return Number(/(\d+) KB/.exec(text)[1]);
  };
  const before = await kilobytesUsed();
  const box = await shown(page, 'take-row').first().boundingBox();
  await page.mouse.move(box.x + 250, box.y + 30);
  await page.mouse.down();
  await page.mouse.move(box.x + 80, box.y + 30, { steps: 8 });
  await page.mouse.up();
  await expect(shown(page, 'sheet')).toContainText('Delete its reversed take too?');
  await shown(page, 'dialog-both').click();
  await expect(shown(page, 'take-row')).toHaveText([/Originaltone/]);
  await expect.poll(() => takeFiles(page)).toHaveLength(2);
  expect(await kilobytesUsed()).toBeLessThan(before - 150);

  await page.reload();
  await expect(shown(page, 'filter-original')).toBeChecked();
  await expect(shown(page, 'take-row')).toHaveCount(1);
});

test('stereo is mirrored to the sample with its channels apart, and back again', async ({
  page,
}) => {
  const source = stereoSweeps(20);
  await page.goto('/');
  await importAudio(page, source);
  const reversed = await downloaded(page);
  const verdict = judgeReversal(source, reversed);
  expect(verdict).toMatchObject({ format: 'aac 44100 Hz x2', lagMs: 0 });
  expect(verdict.lengthErrorMs).toBeLessThan(0.1);
  expect(verdict.correlation).toBeGreaterThan(0.999);

  await page.goto('/');
  await importAudio(page, reversed);
  const twice = await downloaded(page);
  expect(Number(ffprobe(twice).audio.duration)).toBeCloseTo(20, 4);
  expect(align(decodeChannels(source)[0], decodeChannels(twice)[0], 50).lagFrames).toBe(0);
});

test('Stop at once is too short, and two fast taps start one recording', async ({ page }) => {
  await page.goto('/');
  await shown(page, 'record-button').evaluate(async (button) => {
    button.click();
    button.click();
    while (button.ariaLabel !== 'Stop and reverse') await new Promise((r) => setTimeout(r));
    button.click();
  });
  await expect(shown(page, 'notice')).toHaveText(['Too short to reverse.']);
  expect(await storedFiles(page)).toEqual([]);
});

test('a recording can be discarded, and leaving the app keeps it', async ({ page }) => {
  await page.goto('/');
  await shown(page, 'record-button').click();
  await shown(page, 'discard-recording').click();
  await shown(page, 'dialog-discard').click();
  await expect(shown(page, 'import-audio')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual([]);

  await shown(page, 'record-button').click();
  await expect(shown(page, 'record-timer')).toHaveText('0:02');
  await page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await savedResult(page);
  await expect(shown(page, 'card-original')).toContainText(/0:0[23]/);
});

test('opening a take ends a running recording, and keeps it', async ({ page }) => {
  await page.goto('/');
  await importAudio(page, toneThenSilence());
  await page.goto('/');
  await shown(page, 'record-button').click();
  await expect(shown(page, 'record-timer')).toHaveText(/0:0[1-9]/);
  await shown(page, 'tab-library').click();
  await shown(page, 'take-row').first().click();
  await expect.poll(() => takeFiles(page)).toHaveLength(4);
  await expect(shown(page, 'card-reversed')).toContainText('0:02');
});

test('under 50 MB free, recording is blocked', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.estimate = async () => ({ quota: 49 * 1024 ** 2, usage: 0 });
  });
  await page.goto('/');
  await shown(page, 'record-button').click();
  await expect(shown(page, 'notice')).toContainText('50 MB');
  expect(await storedFiles(page)).toEqual([]);
});
