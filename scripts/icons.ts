// Draws the app's icon and renders it at every size: `npm run icons`.
import { chromium } from '@playwright/test';

import { launchOptions } from '../e2e/support/chromium';

const HEIGHTS = [110, 250, 170, 420];
const GROUND = '#111315';

function svg({ scale, ground }) {
  const bar = (x, height, color) =>
    `<path d="M${x} ${-height / 2}v${height}" stroke="${color}" stroke-width="62" stroke-linecap="round"/>`;
  const bars = HEIGHTS.flatMap((height, index) => {
    const x = 48 + (HEIGHTS.length - 1 - index) * 92;
    return [bar(-x, height, '#2DD4BF'), bar(x, height, '#FF6F59')];
  });
  return `<body style="margin:0;background:${ground ?? 'none'}">
    <svg style="display:block" viewBox="-512 -512 1024 1024"><g transform="scale(${scale})">${bars.join('')}</g></svg>`;
}

// Android's launchers may mask all but the middle two thirds of an adaptive icon.
const ICONS = [
  { path: 'assets/icon.png', size: 1024, scale: 1, ground: GROUND },
  { path: 'assets/adaptive-icon.png', size: 1024, scale: 0.78 },
  { path: 'public/icon-192.png', size: 192, scale: 1, ground: GROUND },
  { path: 'public/icon-512.png', size: 512, scale: 1, ground: GROUND },
];

async function main() {
  const browser = await chromium.launch(launchOptions());
  for (const { path, size, ...look } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(svg(look));
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void main();
