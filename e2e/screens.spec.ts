import { AxeBuilder } from '@axe-core/playwright';

import { generate } from '../tests/support/ffmpeg';
import { speech } from '../tests/support/sounds';
import { importAudio, pickFile, savedResult, shown } from './support/app';
import { say, withScriptedMicrophone } from './support/microphone';
import { expect, test } from './support/test';

test.use(withScriptedMicrophone);

const LOOKS = [
  {
    name: 'light-390',
    colorScheme: 'light',
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
  },
  { name: 'dark-390', colorScheme: 'dark', locale: 'en-US', viewport: { width: 390, height: 844 } },
  {
    name: 'german-320',
    colorScheme: 'light',
    locale: 'de-DE',
    viewport: { width: 320, height: 568 },
  },
  {
    name: 'japanese-320',
    colorScheme: 'dark',
    locale: 'ja-JP',
    viewport: { width: 320, height: 640 },
  },
  {
    name: 'arabic-390',
    colorScheme: 'light',
    locale: 'ar-EG',
    viewport: { width: 390, height: 844 },
  },
  {
    name: 'desktop',
    colorScheme: 'light',
    locale: 'en-GB',
    viewport: { width: 1280, height: 800 },
  },
];

/** Controls that are too small, stick out of the window, or cannot hold their text. */
function layoutFaults() {
  const controls = document.querySelectorAll(
    'button, [role="tab"], [role="radio"], [role="switch"], [role="slider"]',
  );
  return [...controls].flatMap((control) => {
    if (!control.checkVisibility() || control.closest('[aria-hidden="true"]')) return [];
    const box = control.getBoundingClientRect();
    const faults = [
      Math.min(box.width, box.height) < 43.5 && 'is too small',
      (box.left < -0.5 || box.right > window.innerWidth + 0.5) && 'sticks out',
      control.role !== 'slider' && control.scrollWidth > control.clientWidth + 1 && 'overflows',
    ];
    return faults
      .filter(Boolean)
      .map((fault) => `${control.dataset.testid ?? control.textContent} ${fault}`);
  });
}

for (const { name, ...look } of LOOKS) {
  test.describe(name, () => {
    test.use(look);

    test('every screen passes axe at WCAG AA, and nothing is clipped', async ({ page }) => {
      test.setTimeout(400_000);
      /** SCREENSHOTS names a folder to keep a picture of each screen in. */
      const check = async (screen, testId) => {
        await expect(shown(page, testId).first()).toBeVisible();
        await page.waitForTimeout(300);
        if (process.env.SCREENSHOTS)
          await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${screen}.png` });
        const { violations } = await new AxeBuilder({ page })
          .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
          .analyze();
        const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        expect.soft([...found, ...(await page.evaluate(layoutFaults))], screen).toEqual([]);
      };
      const phrase = speech('Good morning sunshine');

      await page.goto('/?screen=Library');
      await check('empty', 'library-record');
      await shown(page, 'tab-record').click();
      await check('record', 'record-button');
      await pickFile(page, generate('Evening walk.wav', '-f lavfi -i sine=d=400:r=8000'));
      await check('refusal', 'choose-part');
      await shown(page, 'choose-part').click();
      await check('part', 'reverse-part');

      await page.goto('/');
      await importAudio(
        page,
        speech('Can you hear me backwards? This is how it sounds, the other way round.'),
      );
      await shown(page, 'voice-chipmunk').click();
      await shown(page, 'echo-1').click();
      await shown(page, 'card-reversed').click();
      await check('result', 'play-pause');
      if (look.viewport.height === 844)
        await expect(shown(page, 'voice-chipmunk')).toBeInViewport({ ratio: 1 });
      for (let count = 0; count < 10; count++) await shown(page, 'handle-a').press('ArrowRight');
      await shown(page, 'loop').click();
      await check('section', 'save-selection');
      await shown(page, 'rename').click();
      await check('rename', 'rename-input');
      await page.keyboard.press('Escape');
      await shown(page, 'delete').click();
      await check('delete', 'dialog-both');

      await page.goto('/');
      await pickFile(
        page,
        generate('Spiral.mp4', '-f lavfi -i mandelbrot=s=360x480:r=10 -t 2 -pix_fmt yuv420p'),
        'import-video',
      );
      await savedResult(page, 'video-screen');
      await check('video', 'play-pause');
      await shown(page, 'back').click();
      await check('library', 'take-row');
      await shown(page, 'tab-more').click();
      await check('more', 'more-language');
      for (const screen of ['language', 'feedback', 'licences']) {
        await shown(page, `more-${screen}`).click();
        await check(screen, 'back');
        await shown(page, 'back').click();
      }

      await shown(page, 'tab-record').click();
      await shown(page, 'start-challenge').click();
      await check('phrase', 'challenge-record');
      await say(page, phrase);
      await check('listen', 'step-listen');
      await say(
        page,
        generate('copy.wav', [
          '-i',
          phrase,
          '-af',
          'areverse,atempo=0.8,asetrate=50000,aresample=44100',
        ]),
      );
      await check('reveal', 'score');

      await page.goto('/?screen=Party');
      await check('party', 'add-player');
      await shown(page, 'fewer-rounds').click();
      await shown(page, 'party-next').click();
      await check('pass', 'party-next');
      for (const sound of [phrase, speech('Hello')]) {
        await shown(page, 'party-next').click();
        await say(page, sound);
      }
      await check('guess', 'clip-flipped');
      await shown(page, 'party-next').click();
      await shown(page, 'party-next').click();
      await check('scoreboard', 'standing');

      await page.goto('/');
      await shown(page, 'record-button').click();
      await expect(shown(page, 'record-timer')).toHaveText('0:01');
      await check('recording', 'discard-recording');
      await expect(page.locator('html')).toHaveAttribute(
        'dir',
        look.locale.startsWith('ar') ? 'rtl' : 'ltr',
      );
    });
  });
}
