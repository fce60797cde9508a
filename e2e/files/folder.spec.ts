// Imports each file that a folder's expected.tsv lists, and compares the result with ffmpeg's.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { displayedSize } from '../../tests/support/clips';
import { decodeChannels, ffmpeg, ffprobe } from '../../tests/support/ffmpeg';
import { align, rms } from '../../tests/support/signal';
import { downloaded, storedFiles, tryImport } from '../support/app';
import { expect, test } from '../support/test';

const folder = process.env.MEDIA_FOLDER;
const lines = new TextDecoder().decode(readFileSync(join(folder, 'expected.tsv'))).split(/\r?\n/);
const [header, ...rows] = lines
  .filter((line) => line.trim())
  .map((line) => line.split('\t').map((cell) => cell.trim()));

/** Compared from the source's start, because decoders differ in the padding that they leave at its end. */
function soundLikeness(source, reversed) {
  const { duration, channels } = ffprobe(reversed).audio;
  const turnedBack = decodeChannels(reversed)[0]
    .slice(0, Math.round(duration * 44100))
    .reverse();
  const [expected] = decodeChannels(source, channels);
  if (rms(expected) < 1e-4) return Number(rms(turnedBack) < 1e-3);
  return align(expected.subarray(0, 200_000), turnedBack, 2200).correlation;
}

/** The mean difference, of 255, between small copies of the frames. */
function pictureDifference(source, reversed) {
  const frames = (path, filter) =>
    ffmpeg([
      '-i',
      path,
      '-vf',
      `setpts=PTS-STARTPTS,fps=30,scale=16:16:flags=area${filter}`,
      ...'-vsync passthrough -pix_fmt gray -f rawvideo -'.split(' '),
    ]);
  const [expected, actual] = [frames(source, ',reverse'), frames(reversed, '')];
  const length = Math.min(expected.length, actual.length);
  return (
    expected
      .subarray(0, length)
      .reduce((sum, level, index) => sum + Math.abs(level - actual[index]), 0) / length
  );
}

for (const cells of rows) {
  const row = Object.fromEntries(header.map((name, index) => [name, cells[index]]));
  test(`${row.file}: ${row.result}`, async ({ page }) => {
    const source = join(folder, row.file);
    const refusal = await tryImport(page, source, row.import);
    const named = /a message naming (\S+)/.exec(row.result)?.[1];
    if (refusal !== null || !row.result.startsWith('reversed')) {
      expect(refusal?.toLowerCase()).toContain(
        (named ?? row.result.replace('too long', 'or shorter')).toLowerCase(),
      );
      expect(await storedFiles(page)).toEqual([]);
      return;
    }
    const reversed = await downloaded(page);
    const { audio, video } = ffprobe(reversed);
    expect(Math.abs((video ?? audio).duration - row.seconds)).toBeLessThan(0.1);
    expect(Boolean(audio)).toBe(Boolean(ffprobe(source).audio));
    if (audio) expect(soundLikeness(source, reversed)).toBeGreaterThan(0.9);
    if (row.import !== 'video') return;
    expect(displayedSize(reversed)).toBe(row.size);
    expect(pictureDifference(source, reversed)).toBeLessThan(4);
  });
}
