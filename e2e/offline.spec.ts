import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, cpSync } from 'node:fs';

import { flashAndBeep } from '../tests/support/clips';
import { generate, scratchPath } from '../tests/support/ffmpeg';
import { speech, tone } from '../tests/support/sounds';
import { importAudio, pickFile, record, savedResult, shown } from './support/app';
import { say, withScriptedMicrophone } from './support/microphone';
import { serve } from './support/serve';
import { expect, test } from './support/test';

test.use({ ...withScriptedMicrophone, serviceWorkers: 'allow' });

/** Runs `use` with a copy of the app under a sub-path of a server of its own, once it is kept for offline use. */
async function installed(browser, use) {
  const site = scratchPath('site');
  cpSync('dist', `${site}/apps/reverse`, { recursive: true });
  await serve(site, async (origin, stopServer) => {
    const context = await browser.newContext({
      permissions: ['microphone'],
      serviceWorkers: 'allow',
    });
    const page = await context.newPage();
    const home = `${origin}/apps/reverse/`;
    await page.goto(home);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await use({ page, home, folder: `${site}/apps/reverse`, stopServer });
    await context.close();
  });
}

test('12: under a sub-path with the server stopped, everything works', ({ browser }) =>
  installed(browser, async ({ page, home, stopServer }) => {
    stopServer();
    await page.context().setOffline(true);
    await page.goto(home);
    await shown(page, 'start-challenge').click();
    await say(page, speech('Good morning'));
    await expect(shown(page, 'step-listen')).toBeVisible();
    await say(page, speech('Good morning'));
    await expect(shown(page, 'score')).toBeVisible();
    await page.goto(home);
    await record(page, 1);
    await page.reload();
    await expect(shown(page, 'result-screen')).toBeVisible();
    await page.goto(home);
    await importAudio(page, generate('a.wma', '-f lavfi -i sine=d=1'));
    await page.goto(home);
    await pickFile(page, flashAndBeep(), 'import-video');
    await savedResult(page, 'video-screen');
    await page.goto(`${home}?screen=Language`);
    await shown(page, 'language-de').click();
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  }));

test('an update waits while a recording runs, and takes over once the app has been closed', ({
  browser,
}) =>
  installed(browser, async ({ page, home, folder }) => {
    await shown(page, 'record-button').click();
    appendFileSync(`${folder}/sw.js`, '\n// The next version.');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    const isWaiting = (tab) =>
      tab.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));
    await expect.poll(() => isWaiting(page)).toBe(true);
    await expect(shown(page, 'record-timer')).toHaveText(/0:(0[2-9]|[1-5])/);
    await shown(page, 'record-button').click();
    await savedResult(page);
    await expect(async () => {
      await page.goto('about:blank');
      await page.waitForTimeout(500);
      await page.goto(home);
      expect(await isWaiting(page)).toBe(false);
    }).toPass();
  }));

test("the page's policy lets nothing reach another origin", async ({ page, origin }) => {
  await page.goto('/');
  // The same test server, under its other name.
  const blocked = await page.evaluate(
    (url) => {
      fetch(url).catch(() => {});
      return new Promise((resolve) =>
        document.addEventListener('securitypolicyviolation', (event) =>
          resolve(event.effectiveDirective),
        ),
      );
    },
    origin.replace('127.0.0.1', 'localhost'),
  );
  expect(blocked).toBe('connect-src');
});

test('feedback is capped at 1,000 characters, and goes only where the user sends it', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.sent = [];
    navigator.canShare = () => true;
    navigator.share = async ({ text }) => void window.sent.push(text);
  });
  await page.goto('/?screen=Feedback');
  await shown(page, 'feedback-text').click();
  await page.keyboard.insertText('x'.repeat(1200));
  await expect(page.getByText('1,000 of 1,000')).toBeVisible();
  await shown(page, 'back').click();
  await shown(page, 'dialog-dismiss').click();
  expect(await page.evaluate(() => window.sent)).toEqual([]);
  await shown(page, 'feedback-send').click();
  await shown(page, 'feedback-info').click();
  await shown(page, 'feedback-send').click();
  expect(await page.evaluate(() => window.sent)).toEqual([
    'x'.repeat(1000),
    expect.stringMatching(/^x{1000}\n\nVoice Reversal Recorder 1/),
  ]);
});

test('the packed command serves the app from outside the checkout', async ({ browser }) => {
  const folder = scratchPath('');
  const npm = (args, cwd) =>
    execFileSync('npm', args, { cwd, encoding: 'utf8' }).trim().split('\n').at(-1);
  const tarball = npm(['pack', '--silent', '--ignore-scripts', '--pack-destination', folder]);
  npm(['install', '--silent', '--prefer-offline', '--prefix', folder, `./${tarball}`], folder);
  const server = spawn(`${folder}/node_modules/.bin/voice-reversal-recorder`, ['--port', '0']);
  try {
    const [line] = await once(server.stdout, 'data');
    const page = await browser.newPage();
    await page.goto(/http:\/\/127\.0\.0\.1:\d+/.exec(line)[0]);
    await importAudio(page, tone(1));
    await page.close();
  } finally {
    server.kill();
  }
});
