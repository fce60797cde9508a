import { chromium } from '@playwright/test';

import { flashAndBeep } from '../tests/support/clips';
import { generate, scratchPath } from '../tests/support/ffmpeg';
import { fileOf } from '../tests/support/inputs';
import { tone } from '../tests/support/sounds';
import { seededRandom } from '../tests/support/voices';
import {
  consistentTakes,
  importAudio,
  openLibrary,
  pickFile,
  savedResult,
  shown,
  takeFiles,
} from './support/app';
import { launchOptions } from './support/chromium';
import { expect, test } from './support/test';

test('the page crashes while recording and while saving, and nothing is lost', async ({
  origin,
}) => {
  // A profile on disk, as a real user has.
  const context = await chromium.launchPersistentContext(scratchPath('profile'), {
    ...launchOptions(),
    baseURL: origin,
    permissions: ['microphone'],
  });
  const crashAndReopen = async (page) => {
    const session = await context.newCDPSession(page);
    await Promise.all([
      page.waitForEvent('crash'),
      void session.send('Page.crash').catch(() => {}),
    ]);
    await page.close();
    const reopened = await context.newPage();
    await reopened.goto('/');
    await expect(shown(reopened, 'notice')).toContainText('has been recovered', {
      timeout: 120_000,
    });
    return reopened;
  };
  try {
    let page = await context.newPage();
    await page.goto('/');
    await shown(page, 'record-button').click();
    await expect(shown(page, 'record-timer')).toHaveText(/0:0[4-9]/);
    page = await crashAndReopen(page);
    const [recorded] = await consistentTakes(page);
    expect(recorded.durationMs).toBeGreaterThan(3500);

    await pickFile(page, generate('a.wav', '-f lavfi -i anoisesrc=d=90:r=44100 -ac 2'));
    await expect(shown(page, 'result-screen').getByTestId('job-progress')).toBeVisible();
    page = await crashAndReopen(page);
    expect((await consistentTakes(page)).map(({ durationMs }) => durationMs).slice(2)).toEqual([
      90_000, 90_000,
    ]);
  } finally {
    await context.close();
  }
});

test("two tabs keep each other's takes and leave each other's work alone", async ({
  page,
  context,
}) => {
  await page.goto('/');
  await shown(page, 'record-button').click();
  await expect(shown(page, 'record-timer')).toHaveText(/0:0[1-9]/);
  const other = await context.newPage();
  await other.goto('/');
  await importAudio(other, tone(1));
  await openLibrary(other);
  await shown(page, 'record-button').click();
  await savedResult(page);
  await expect(shown(other, 'take-row')).toHaveCount(4);

  await Promise.all(
    [page, other].map((tab) => tab.goto('/').then(() => importAudio(tab, tone(1)))),
  );
  expect(await consistentTakes(page)).toHaveLength(8);
});

test('a take whose file is missing says so, and can be deleted', async ({ page }) => {
  await page.goto('/');
  await importAudio(page, tone(1));
  await page.evaluate(async () => {
    const app = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('voice-reversal-recorder');
    await app.removeEntry('takes', { recursive: true });
  });
  await page.reload();
  await expect(shown(page, 'notice')).toContainText('The file for this take is missing.');
  await shown(page, 'delete').click();
  await shown(page, 'dialog-both').click();
  await expect(page.getByText('No takes yet')).toBeVisible();
});

test('Delete all takes empties the library', async ({ page }) => {
  await page.goto('/');
  await importAudio(page, tone(1));
  await page.goto('/?screen=More');
  await shown(page, 'delete-all').click();
  await shown(page, 'dialog-delete').click();
  await expect(shown(page, 'storage-used')).toContainText('0 KB');
  await expect.poll(() => takeFiles(page)).toEqual([]);
});

test('500 random taps end with no uncaught error and a consistent library', async ({ page }) => {
  test.setTimeout(600_000);
  const random = seededRandom(5);
  const inputs = [
    tone(1),
    tone(20),
    flashAndBeep(2, 10, 2),
    fileOf('a.txt', 'text'),
    generate('long.wav', '-f lavfi -i sine=d=310:r=8000'),
  ];
  page.on('filechooser', (chooser) =>
    chooser.setFiles(inputs[Math.floor(random() * inputs.length)]).catch(() => {}),
  );
  await page.goto('/');
  const tapped = new Set();
  for (let taps = 0; taps < 500;) {
    const target = await page.evaluate(
      ([choice, along]) => {
        const reachable = [
          ...document.querySelectorAll(
            'button, [role="tab"], [role="radio"], [role="switch"], [role="slider"]',
          ),
        ].flatMap((control) => {
          const box = control.getBoundingClientRect();
          const [x, y] = [box.x + box.width * (0.2 + 0.6 * along), box.y + box.height / 2];
          // These lead to long lists that have no bearing on takes.
          const isAside = /more-(language|licences)/.test(control.dataset.testid);
          const isHit =
            control.contains(document.elementFromPoint(x, y)) && control.ariaDisabled !== 'true';
          return isHit && !isAside ? [{ x, y, id: control.dataset.testid }] : [];
        });
        return reachable[Math.floor(choice * reachable.length)];
      },
      [random(), random()],
    );
    if (target) {
      await page.mouse.click(target.x, target.y);
      tapped.add(target.id);
      taps++;
    }
    await page.waitForTimeout(random() < 0.2 || target?.id?.startsWith('import') ? 250 : 20);
  }
  expect([...tapped]).toEqual(
    expect.arrayContaining(['import-audio', 'record-button', 'tab-library']),
  );
  await page.goto('/');
  await expect(shown(page, 'record-button')).toBeVisible();
  await consistentTakes(page);
});

test('the device check passes', async ({ page }) => {
  await page.goto('/?screen=DeviceCheck');
  await shown(page, 'run-checks').click();
  await expect(shown(page, 'share-report')).toBeEnabled({ timeout: 120_000 });
  await expect(shown(page, 'check')).toHaveText(Array(6).fill(/PASS/));
});
