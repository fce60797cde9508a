import { AppError } from '../core/errors';
import { files } from '../platform/files';
import { tabs } from '../platform/tabs';
import { Journal, type Change } from './journal';
import { uniqueName } from './naming';
import type { Preferences } from './preferences';
import {
  allStoredTakes,
  allTakeIds,
  applyChanges,
  getPreferences,
  getStoredTake,
  isNameTaken,
  recordOf,
} from './store';
import type { StoredTake } from './take';

/** The journal is rewritten at launch once it has this many lines more than there are takes. */
const MAX_SPARE_LINES = 200;

const journal = new Journal();
/** Files of deleted takes, which a crash may have left behind. */
const doomedFiles = new Set<string>();

/** Brings the store up to date with the disk. Call it inside `withLibrary`. */
export async function catchUp(): Promise<void> {
  const { changes, isWhole } = await journal.readNew();
  for (const { remove = [] } of changes) remove.forEach(({ fileUri }) => doomedFiles.add(fileUri));
  if (isWhole || changes.length > 0) applyChanges(changes, isWhole);
}

/** Runs `work` alone, on a store that has every tab's changes. Rejects with NEWER_FORMAT. */
export function withLibrary<Result>(work: () => Promise<Result>): Promise<Result> {
  return tabs.exclusive('library', async () => {
    await catchUp();
    return work();
  });
}

/** The store shows only what the disk holds. Call it inside `withLibrary`. */
export async function record(change: Change): Promise<void> {
  try {
    await journal.append(change);
  } finally {
    await catchUp();
    tabs.announceChange();
  }
}

export async function openLibrary(): Promise<void> {
  const refresh = () => withLibrary(async () => {});
  await refresh();
  tabs.onChange(() => void refresh().catch(() => {}));
}

/** Finishes deletions that were cut off, and drops the journal's outdated lines. */
export function tidyLibrary(): Promise<void> {
  return withLibrary(async () => {
    const isDamaged = journal.damagedLineCount > 0;
    const hasDeletions = doomedFiles.size > 0;
    if (!isDamaged) for (const path of doomedFiles) await files.remove(path);
    doomedFiles.clear();
    if (isDamaged || hasDeletions || journal.lineCount > allTakeIds().length + MAX_SPARE_LINES) {
      const takes = allStoredTakes().map((take) => ({ put: [take] }));
      await journal.rewrite([{ preferences: getPreferences() }, ...takes]);
      await catchUp();
    } else {
      await journal.sweep();
    }
  });
}

/** Renames the take and its partner as one. Rejects with EMPTY_NAME. */
export function renameTake(id: string, wanted: string): Promise<void> {
  return withLibrary(async () => {
    const take = getStoredTake(id);
    if (!take) throw new AppError('FILE_MISSING');
    const name = uniqueName(wanted, (candidate) => isNameTaken(candidate, [id, take.sourceId]));
    const halves = [take, getStoredTake(take.sourceId)];
    await record({ put: halves.flatMap((half) => (half ? { ...half, name } : [])) });
  });
}

/** The takes that stay, with their links to those that go cleared. */
function unlinkedFrom(removed: ReadonlySet<string>): StoredTake[] {
  const cleared = (link: string | null) => (link && removed.has(link) ? null : link);
  const removedIds = [...removed];
  return allTakeIds()
    .filter((id) => !removed.has(id) && removedIds.some((gone) => recordOf(id)?.includes(gone)))
    .flatMap((id) => getStoredTake(id) ?? [])
    .map((take) => ({
      ...take,
      sourceId: cleared(take.sourceId),
      madeFromId: cleared(take.madeFromId),
      challengeOfId: cleared(take.challengeOfId),
    }));
}

/** The records go first, so that none is ever left without its file. */
export function removeTakes(ids: readonly string[] | 'all'): Promise<void> {
  return withLibrary(async () => {
    const takes = ids === 'all' ? allStoredTakes() : ids.flatMap((id) => getStoredTake(id) ?? []);
    await record({
      put: unlinkedFrom(new Set(takes.map(({ id }) => id))),
      remove: takes.map(({ id, fileUri }) => ({ id, fileUri })),
    });
    for (const { fileUri } of takes) await files.remove(fileUri);
  });
}

/** Applies at once. A preference that cannot be saved still holds until the app closes. */
export function setPreferences(changed: Partial<Preferences>): Promise<void> {
  const change = (): Change => ({ preferences: { ...getPreferences(), ...changed } });
  applyChanges([change()], false);
  return withLibrary(() => record(change())).catch(() => {});
}
