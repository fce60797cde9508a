import { createIndexes } from 'tinybase/indexes';
import { createStore } from 'tinybase/store';

import type { Change } from './journal';
import { DEFAULT_PREFERENCES, type Filter, type Preferences } from './preferences';
import { takeOf, type StoredTake, type Take, type TakeKind } from './take';

const TAKES = 'takes';

const FILTERS_OF_KIND: Record<TakeKind, Filter[]> = {
  original: ['all', 'original'],
  reversed: ['all', 'reversed'],
  rendered: ['all'],
  video_original: ['all', 'video'],
  video_reversed: ['all', 'video'],
};

// A row has cells only for what lists ask of every take; the rest is parsed when a take is shown.
export const store = createStore();
const indexes = createIndexes(store);
indexes.setIndexDefinition(
  'byFilter',
  TAKES,
  (cell) => FILTERS_OF_KIND[cell('kind') as TakeKind],
  // Newest first, and of a pair the reversed half first.
  'order',
  undefined,
  (a, b) => (a! < b! ? 1 : -1),
);

const cellOf = (id: string, cell: string) => store.getCell(TAKES, id, cell);

/** Makes `changes` visible in one step. With `isWhole`, nothing else stays. */
export function applyChanges(changes: readonly Change[], isWhole: boolean): void {
  store.transaction(() => {
    if (isWhole) store.delTables().delValues();
    for (const { put = [], remove = [], preferences } of changes) {
      for (const take of put) {
        store.setRow(TAKES, take.id, {
          kind: take.kind,
          name: take.name,
          order: `${take.createdAt} ${take.kind}`,
          words: `${take.name}\n${take.importedName ?? ''}`.toLowerCase(),
          sizeBytes: take.sizeBytes,
          record: JSON.stringify(take),
        });
      }
      for (const { id } of remove) store.delRow(TAKES, id);
      if (preferences) store.setValue('preferences', JSON.stringify(preferences));
    }
  });
}

export function recordOf(id: string | null | undefined): string | undefined {
  return id ? (cellOf(id, 'record') as string | undefined) : undefined;
}

export function getStoredTake(id: string | null | undefined): StoredTake | null {
  return JSON.parse(recordOf(id) ?? 'null') as StoredTake | null;
}

export function getTake(id: string | null | undefined): Take | null {
  const stored = getStoredTake(id);
  return stored && takeOf(stored);
}

export function allTakeIds(): string[] {
  return store.getRowIds(TAKES);
}

export function allStoredTakes(): StoredTake[] {
  return allTakeIds().flatMap((id) => getStoredTake(id) ?? []);
}

export function findTakeIds(filter: Filter, search: string): string[] {
  const ids = indexes.getSliceRowIds('byFilter', filter);
  const words = search.trim().toLowerCase();
  return words ? ids.filter((id) => (cellOf(id, 'words') as string).includes(words)) : ids;
}

export function isNameTaken(name: string, exceptIds: readonly (string | null)[] = []): boolean {
  return allTakeIds().some((id) => cellOf(id, 'name') === name && !exceptIds.includes(id));
}

export function storageUsedBytes(): number {
  return allTakeIds().reduce((sum, id) => sum + (cellOf(id, 'sizeBytes') as number), 0);
}

export function getPreferences(): Preferences {
  const stored = store.getValue('preferences') as string | undefined;
  return stored ? (JSON.parse(stored) as Preferences) : DEFAULT_PREFERENCES;
}
