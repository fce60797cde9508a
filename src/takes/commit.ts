import * as v from 'valibot';

import { AppError } from '../core/errors';
import { files } from '../platform/files';
import type { AppPath } from '../platform/files/types';
import type { Draft } from './draft';
import { extensionOf, pathOfTake } from './fileNames';
import { catchUp, record, withLibrary } from './library';
import { defaultName, uniqueName } from './naming';
import { getStoredTake, isNameTaken } from './store';
import { encodePeaks, TakeSchema, type StoredTake } from './take';

const MANIFEST = 'commit.json';
const ManifestSchema = v.array(v.object({ from: v.string(), take: TakeSchema }));
type Manifest = v.InferOutput<typeof ManifestSchema>;

type Derived = 'name' | 'fileUri' | 'sizeBytes' | 'peaks';

export interface NewTake extends Omit<v.InferInput<typeof TakeSchema>, Derived> {
  /** The finished file, in the draft. */
  path: AppPath;
  waveform?: readonly number[];
}

/** New takes get one name, or their partner's. A link to a take deleted meanwhile is cleared. */
export function linkIntoLibrary(takes: readonly StoredTake[]): StoredTake[] {
  const isNew = (id: string | null) => takes.some((take) => take.id === id);
  const ifExists = (id: string | null) => (getStoredTake(id) ? id : null);
  const existing = getStoredTake(takes[0].sourceId);
  const isFree = existing?.sourceId === null || existing?.sourceId === takes[0].id;
  const partner = isFree ? existing : null;
  const name = partner?.name ?? uniqueName(takes[0].name, isNameTaken);
  const linked = takes.map((take) => ({
    ...take,
    name,
    sourceId: isNew(take.sourceId) ? take.sourceId : (partner?.id ?? null),
    madeFromId: ifExists(take.madeFromId),
    challengeOfId: ifExists(take.challengeOfId),
  }));
  return partner ? [...linked, { ...partner, sourceId: takes[0].id }] : linked;
}

const exists = async (path: AppPath) => (await files.sizeBytes(path)) !== null;
const isRecorded = (manifest: Manifest) => manifest.some(({ take }) => getStoredTake(take.id));

async function moveAndRecord(manifest: Manifest): Promise<void> {
  for (const { from, take } of manifest) {
    if (!(await exists(take.fileUri))) await files.move(from, take.fileUri);
  }
  await record({ put: linkIntoLibrary(manifest.map(({ take }) => take)) });
}

async function moveBack(draft: Draft, manifest: Manifest): Promise<void> {
  for (const { from, take } of manifest) {
    if (await exists(take.fileUri)) await files.move(take.fileUri, from);
  }
  await files.remove(draft.path(MANIFEST));
}

/** Adds one take or a pair. The manifest comes first, so that a launch can finish what a crash cut off. */
export async function commitTakes(draft: Draft, takes: readonly NewTake[]): Promise<void> {
  const manifest: Manifest = [];
  for (const { path, waveform = [], ...fields } of takes) {
    const sizeBytes = await files.sizeBytes(path);
    if (sizeBytes === null) throw new AppError('STORAGE_FAILED');
    const take = v.parse(TakeSchema, {
      ...fields,
      name: defaultName(fields.createdAt),
      fileUri: pathOfTake({ ...fields, sourceId: fields.sourceId ?? null }, extensionOf(path)),
      sizeBytes,
      peaks: encodePeaks(waveform),
    });
    manifest.push({ from: path, take });
  }
  await withLibrary(async () => {
    if (isRecorded(manifest)) return;
    await draft.writeNote(MANIFEST, manifest);
    try {
      await moveAndRecord(manifest);
    } catch (error) {
      // The record may have reached the disk even so, and then its files must stay.
      await catchUp();
      if (isRecorded(manifest)) return;
      await moveBack(draft, manifest);
      throw error;
    }
  });
}

/** Finishes a commit that was cut off. False if the draft's work had not got that far. */
export async function finishCommit(draft: Draft): Promise<boolean> {
  const manifest = await draft.readNote(MANIFEST, ManifestSchema);
  if (!manifest) return false;
  return withLibrary(async () => {
    if (isRecorded(manifest)) return true;
    for (const { from, take } of manifest) {
      if (!(await exists(from)) && !(await exists(take.fileUri))) {
        await moveBack(draft, manifest);
        return false;
      }
    }
    await moveAndRecord(manifest);
    return true;
  });
}
