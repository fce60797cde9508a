// Lists the licence of every package that is in a bundle, from the bundles' source maps.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { root } from './run.mjs';

const FFMPEG_SOURCES = {
  '@mediabunny/aac-encoder': 'AAC encoder',
  '@audio/decode-wma': 'WMA decoder',
};

export const sourcesOf = (map) =>
  map.sources ?? map.sections.flatMap((section) => sourcesOf(section.map));

function packageFolders(exportFolder) {
  const maps = readdirSync(exportFolder, { recursive: true }).filter((name) =>
    name.endsWith('.map'),
  );
  const sources = maps.flatMap((name) =>
    sourcesOf(JSON.parse(readFileSync(join(exportFolder, name), 'utf8'))),
  );
  return sources.flatMap(
    (source) => /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? [],
  );
}

function describe(folder) {
  const path = join(root, folder);
  const { name, license, repository, homepage } = JSON.parse(
    readFileSync(join(path, 'package.json'), 'utf8'),
  );
  if (!license || /(?<!L)GPL/.test(license)) throw new Error(`${name} may not ship: ${license}`);
  const texts = readdirSync(path)
    .filter((file) => /^(licen[sc]e|copying|notice)/i.test(file))
    .map((file) => readFileSync(join(path, file), 'utf8').trim());
  const source = (repository?.url ?? repository ?? homepage ?? '').replace(/^git\+|\.git$/g, '');
  const part = FFMPEG_SOURCES[name];
  if (!part) return { name, licence: license, source, text: texts.join('\n\n') };
  const lgpl = readFileSync(
    join(root, 'node_modules/@audio/decode-wma/LICENSE.ffmpeg'),
    'utf8',
  ).trim();
  const notice =
    `This package embeds FFmpeg's ${part}, (c) the FFmpeg developers, under the LGPL 2.1 or later. ` +
    "FFmpeg's source is at https://ffmpeg.org, and the package's repository has the script that builds it. " +
    'Only the web app has it, as a file of its own. To use another build, replace the package and run `npm run build`.';
  const licence = license.includes('LGPL') ? license : `${license} AND LGPL-2.1-or-later`;
  return { name, licence, source, text: [...new Set([notice, ...texts, lgpl])].join('\n\n') };
}

/** Throws if a package is under the GPL or has no licence. */
export function licencesOf(...exportFolders) {
  const folders = [...new Set(exportFolders.flatMap(packageFolders))];
  const packages = folders
    .filter((folder) => existsSync(join(root, folder, 'package.json')))
    .map(describe);
  const byName = new Map(packages.map((entry) => [entry.name, entry]));
  return [...byName.values()].sort((a, b) => (a.name < b.name ? -1 : 1));
}
