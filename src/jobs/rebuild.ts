import * as v from 'valibot';

import { durationMsOf } from '../audio/pcm';
import { waveformOf } from '../audio/peaks';
import { decodeAudio } from '../platform/codec/decode';
import { identify } from '../platform/codec/identify';
import { loadContainer } from '../platform/container';
import { files } from '../platform/files';
import { linkIntoLibrary } from '../takes/commit';
import { parseTakeFileName } from '../takes/fileNames';
import { record, withLibrary } from '../takes/library';
import { defaultName } from '../takes/naming';
import { allTakeIds, getStoredTake } from '../takes/store';
import { encodePeaks, isVideo, TAKES_FOLDER, TakeSchema, type TakeKind } from '../takes/take';

/** Renders of renders can grow far past the limit for imports. */
const MAX_TAKE_MS = 3_600_000;

async function measure(uri: string, kind: TakeKind) {
  const info = await identify(uri);
  if (isVideo({ kind })) {
    const { width, height, durationMs } = await (
      await loadContainer()
    ).inspectPicture(uri, MAX_TAKE_MS);
    return { mimeType: info.mimeType, width, height, durationMs };
  }
  const pcm = await decodeAudio(uri, { info, maxDurationMs: MAX_TAKE_MS });
  const peaks = encodePeaks(await waveformOf(pcm));
  return {
    mimeType: info.mimeType,
    sampleRate: pcm.sampleRate,
    durationMs: durationMsOf(pcm),
    peaks,
  };
}

/** Makes a take of every file that the index does not know, and returns how many there were. */
export async function rebuildUnlistedTakes(): Promise<number> {
  const names = await files.list(TAKES_FOLDER);
  const listed = new Set(allTakeIds());
  let count = 0;
  for (const name of names.filter((file) => !listed.has(file.split('.')[0])).sort()) {
    const named = parseTakeFileName(name);
    if (!named) continue;
    const fileUri = `${TAKES_FOLDER}/${name}`;
    // A file that cannot be read is listed all the same, so that it can be shared or deleted.
    const unknown = { mimeType: 'application/octet-stream', durationMs: 0 };
    const facts = await measure(fileUri, named.kind).catch(() => unknown);
    await withLibrary(async () => {
      // Another tab may have been in the middle of adding or deleting it.
      const sizeBytes = await files.sizeBytes(fileUri);
      if (sizeBytes === null || getStoredTake(named.id)) return;
      const fields = { ...named, ...facts, fileUri, sizeBytes, name: defaultName(named.createdAt) };
      await record({ put: linkIntoLibrary([v.parse(TakeSchema, fields)]) });
      count++;
    });
  }
  return count;
}
