import { useMemo, useSyncExternalStore } from 'react';

import { observable } from '../core/observable';
import type { Filter, Preferences } from './preferences';
import { findTakeIds, getPreferences, recordOf, storageUsedBytes, store } from './store';
import { takeOf, type StoredTake, type Take } from './take';

const takesVersion = observable(0);
store.addTablesListener(() => takesVersion.set(takesVersion.get() + 1));

const preferences = observable(getPreferences());
store.addValuesListener(() => preferences.set(getPreferences()));

export function useTake(id: string | null | undefined): Take | null {
  const record = useSyncExternalStore(takesVersion.subscribe, () => recordOf(id));
  return useMemo(() => (record ? takeOf(JSON.parse(record) as StoredTake) : null), [record]);
}

export function useTakeIds(filter: Filter, search = ''): string[] {
  const version = useSyncExternalStore(takesVersion.subscribe, takesVersion.get);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the version stands for the store
  return useMemo(() => findTakeIds(filter, search), [version, filter, search]);
}

export function useStorageUsedBytes(): number {
  return useSyncExternalStore(takesVersion.subscribe, storageUsedBytes);
}

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useSyncExternalStore(preferences.subscribe, () => preferences.get()[key]);
}
