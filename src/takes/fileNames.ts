import * as v from 'valibot';

import { timeOfId } from './ids';
import { TAKES_FOLDER, TakeKindSchema, type StoredTake } from './take';

type NamedFields = Pick<StoredTake, 'id' | 'kind' | 'sourceId'>;

/** A file's name says enough to rebuild its take if the index is lost. */
export function pathOfTake({ id, kind, sourceId }: NamedFields, extension: string): string {
  return `${TAKES_FOLDER}/${[id, kind, sourceId, extension].filter(Boolean).join('.')}`;
}

export function parseTakeFileName(name: string): (NamedFields & { createdAt: string }) | null {
  const [id, kind, ...rest] = name.split('.');
  const createdAt = timeOfId(id)?.toISOString();
  if (!createdAt || !v.is(TakeKindSchema, kind)) return null;
  return { id, kind, sourceId: rest.length > 1 ? rest[0] : null, createdAt };
}

export function extensionOf(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1);
}
