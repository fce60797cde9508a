import { expect } from '@playwright/test';

import { scratchPath } from '../../tests/support/ffmpeg';

/** Test ids on the screen in front; the navigator keeps those behind it mounted. */
export const shown = (page, testId) =>
  page
    .locator(`[data-testid="${testId}"]:not([aria-hidden="true"] [data-testid])`)
    .filter({ visible: true });

export async function pickFile(page, path, button = 'import-audio') {
  const chooser = page.waitForEvent('filechooser');
  await shown(page, button).click();
  await (await chooser).setFiles(path);
}

/** Waits until the result is open and its files are saved. */
export async function savedResult(page, screen = 'result-screen') {
  await expect(shown(page, screen)).toBeVisible({ timeout: 120_000 });
  await expect(shown(page, 'job-progress')).toHaveCount(0, { timeout: 120_000 });
}

export async function importAudio(page, path) {
  await pickFile(page, path);
  await savedResult(page);
}

export async function record(page, seconds) {
  await shown(page, 'record-button').click();
  await expect(shown(page, 'record-timer')).toContainText(`0:${String(seconds).padStart(2, '0')}`);
  await shown(page, 'record-button').click();
  await savedResult(page);
}

/** Runs `action` and returns the path of the file that it downloads, under the name it was given. */
export async function downloaded(page, action = () => shown(page, 'share').click()) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 120_000 }),
    action(),
  ]);
  const path = scratchPath(download.suggestedFilename());
  await download.saveAs(path);
  return path;
}

/** Every file in the app's folder, as sorted paths. */
export const storedFiles = (page, under = '') =>
  page.evaluate(async (wanted) => {
    const walk = async (folder, prefix) => {
      const paths = [];
      for await (const [name, entry] of folder.entries()) {
        if (entry.kind === 'file') paths.push(prefix + name);
        else paths.push(...(await walk(entry, `${prefix}${name}/`)));
      }
      return paths;
    };
    const paths = await walk(await navigator.storage.getDirectory(), '');
    return paths
      .map((path) => path.replace('voice-reversal-recorder/', ''))
      .filter((path) => path.startsWith(wanted))
      .sort();
  }, under);

export const takeFiles = (page) => storedFiles(page, 'takes/');

export async function openLibrary(page) {
  await page.goto('/?screen=Library');
  await expect(shown(page, 'library-screen')).toBeVisible();
}
