// What can be checked of the phone builds without an SDK, beyond the Jest tests.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { SourceMap } from 'node:module';

import { licencesOf, sourcesOf } from './licences.mjs';
import { missingGlobals } from './phone-globals.mjs';
import { root, run, succeeds } from './run.mjs';

const TOOLS = `${root}.cache/tools`;
const LICENCES = `${root}src/screens/more/licences.json`;
const [PLAIN, WEB] = ['phones', 'web'].map((name) => `${root}.cache/export-${name}`);

function fail(message) {
  console.error(message);
  process.exit(1);
}

function lintNativeFiles() {
  if (!succeeds('micromamba --version'))
    fail('ktlint and actionlint come from conda-forge. Install micromamba first.');
  if (!existsSync(`${TOOLS}/bin/ktlint`))
    run(`micromamba create -y -q -p "${TOOLS}" -c conda-forge ktlint actionlint`);
  run(`micromamba run -p "${TOOLS}" ktlint "modules/**/*.kt"`);
  run(`micromamba run -p "${TOOLS}" actionlint`);
}

function checkGlobals(platform) {
  const folder = `${PLAIN}/_expo/static/js/${platform}`;
  const bundle = `${folder}/${readdirSync(folder).find((name) => name.endsWith('.js'))}`;
  const map = new SourceMap(JSON.parse(readFileSync(`${bundle}.map`, 'utf8')));
  if (missingGlobals('new Worker()', () => '/src/a.ts').length !== 1)
    fail('The check of globals misses a Worker.');
  const missing = missingGlobals(
    readFileSync(bundle, 'utf8'),
    (line, column) => map.findEntry(line - 1, column).originalSource,
  );
  const webFiles = sourcesOf(map.payload).filter((path) =>
    /^\/src\/.*\.(web|worker|worklet)\./.test(path),
  );
  if (missing.length + webFiles.length > 0)
    fail(`${platform} has no:\n  ${[...missing, ...webFiles].join('\n  ')}`);
}

run(`expo export -p android -p ios --no-bytecode --source-maps --output-dir "${PLAIN}"`);
run(`expo export -p web --source-maps --output-dir "${WEB}"`);
const licences = `${JSON.stringify(licencesOf(PLAIN, WEB), null, 1)}\n`;

if (process.argv.includes('--write-licences')) {
  writeFileSync(LICENCES, licences);
} else {
  if (licences !== readFileSync(LICENCES, 'utf8'))
    fail('The list of licences is out of date. Run `npm run licences`.');
  ['android', 'ios'].forEach(checkGlobals);
  run(`expo export -p android -p ios --output-dir "${root}.cache/export-hermes"`);
  lintNativeFiles();
  console.log('The phone checks passed.');
}
