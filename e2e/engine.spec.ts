import { buildSync } from 'esbuild';
import { writeFileSync } from 'node:fs';

import { LIMITS, outOfLimits } from '../tests/engine/limits';
import { scratchPath } from '../tests/support/ffmpeg';
import { serve } from './support/serve';
import { expect, test } from './support/test';

const folder = scratchPath('page');
test.use({ origin: [({ browserName: _ }, use) => serve(folder, use), { scope: 'worker' }] });

test.beforeAll(() => {
  buildSync({
    entryPoints: {
      page: 'tests/engine/page.ts',
      voice: 'src/platform/audio-output/voice.worklet.ts',
    },
    bundle: true,
    outdir: folder,
    resolveExtensions: ['.web.ts', '.ts', '.mjs', '.js'],
    define: { 'require.unstable_resolveWorker': 'workletUrl' },
    banner: { js: 'const workletUrl = () => "voice.js";' },
  });
  writeFileSync(`${folder}/index.html`, '<script src="page.js"></script>');
});

for (const name of Object.keys(LIMITS)) {
  test(`Chromium's engine: ${name}`, async ({ page }) => {
    await page.goto('/');
    const figures = await page.evaluate((wanted) => window.measure(wanted), name);
    if (process.env.FIGURES) console.log(name, figures);
    expect(outOfLimits(name, figures)).toEqual([]);
  });
}
