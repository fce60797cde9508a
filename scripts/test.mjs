import { run } from './run.mjs';

run('node scripts/build.mjs');
run('jest');
run('playwright test');
