import { run } from './run.mjs';

run('patch-package --error-on-fail');
// npm sets this while it makes a package from a git address, where it does not run `prepack`.
if (process.env._PACOTE_NO_PREPARE_) run('node scripts/build.mjs');
