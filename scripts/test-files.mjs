import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { root, run } from './run.mjs';

const folder = resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? '');
if (!process.argv[2] || !existsSync(`${folder}/expected.tsv`)) {
  console.error(
    'Usage: npm run test:files -- FOLDER\nThe folder needs an expected.tsv; see docs/formats.md.',
  );
  process.exit(1);
}
if (!existsSync(`${root}dist/index.html`)) run('node scripts/build.mjs');
run('playwright test', { env: { MEDIA_FOLDER: folder } });
