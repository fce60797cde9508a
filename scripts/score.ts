// Prints a score for each line of a file of `source.wav<TAB>flipped-attempt.wav`.
import decodeWav from '@audio/decode-wav';
import { existsSync, readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { PcmCollector } from '../src/audio/collector';
import { scoreAttempt } from '../src/challenge/score';
import { MAX_AUDIO_MS } from '../src/core/limits';

async function load(path) {
  const { channelData, sampleRate } = decodeWav(readFileSync(path));
  const collector = new PcmCollector(MAX_AUDIO_MS, {});
  await collector.add(channelData, sampleRate);
  return collector.finish();
}

async function main(listPath) {
  if (!listPath) throw new Error('Usage: npm run -s score -- PAIRS.tsv');
  const calledFrom = process.env.INIT_CWD ?? '.';
  const list = resolve(calledFrom, listPath);
  // A relative path may start from where the command was run, or from the list.
  const locate = (path) =>
    [resolve(calledFrom, path), resolve(dirname(list), path)].find(existsSync) ?? path;
  const lines = new TextDecoder().decode(readFileSync(list)).split(/\r\n|\r|\n/);
  for (const [index, line] of lines.entries()) {
    const paths = line
      .split('\t')
      .map((path) => path.trim().replace(/^"(.*)"$/, '$1'))
      .filter(Boolean);
    if (paths.length === 0) continue;
    try {
      if (paths.length !== 2) throw new Error('expected two WAV paths with a tab between them');
      const [source, flipped] = await Promise.all(paths.map((path) => load(locate(path))));
      console.log((await scoreAttempt(source, flipped)).score);
    } catch (error) {
      throw new Error(`${listPath}, line ${index + 1}: ${error.message}`);
    }
  }
}

main(process.argv[2]).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
