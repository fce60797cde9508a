import type * as v from 'valibot';

import { parseJson } from '../core/json';
import { files } from '../platform/files';
import { readBytes, writeText } from '../platform/files/contents';
import type { AppPath } from '../platform/files/types';
import { tabs } from '../platform/tabs';
import { newId } from './ids';
import { withLibrary } from './library';

const DRAFTS_FOLDER = 'drafts';
const WORK_FOLDER = 'work';

/** The folder of one piece of unfinished work. It belongs to one tab, and outlives a crash. */
export class Draft {
  constructor(
    private readonly id: string,
    /** Lets another launch or tab take the folder over. */
    readonly release: () => void,
  ) {}

  /** For what must survive a failure: the input, and notes about it. */
  path(name: string): AppPath {
    return `${DRAFTS_FOLDER}/${this.id}/${name}`;
  }

  /** For anything that can be made again. */
  workPath(name: string): AppPath {
    return this.path(`${WORK_FOLDER}/${name}`);
  }

  writeNote(name: string, note: object): Promise<void> {
    return writeText(this.path(name), JSON.stringify(note));
  }

  /** Null when there is none, or its writing was cut off. */
  async readNote<Schema extends v.GenericSchema>(name: string, schema: Schema) {
    if ((await files.sizeBytes(this.path(name))) === null) return null;
    return parseJson(schema, new TextDecoder().decode(await readBytes(this.path(name))));
  }

  /** What cannot be removed now is removed at the next launch, so neither of these rejects. */
  clearWork(): Promise<void> {
    return files.remove(this.path(WORK_FOLDER)).catch(() => {});
  }

  async discard(): Promise<void> {
    await files.remove(`${DRAFTS_FOLDER}/${this.id}`).catch(() => {});
    this.release();
  }
}

async function claimDraft(id: string): Promise<Draft | null> {
  const release = await tabs.claim(`draft/${id}`);
  return release && new Draft(id, release);
}

/** Rejects with NEWER_FORMAT rather than write beside a newer version's data. */
export async function createDraft(): Promise<Draft> {
  const draft = await withLibrary(() => claimDraft(newId()));
  return draft ?? createDraft();
}

/** The drafts that no tab is working on. */
export async function claimAbandonedDrafts(): Promise<Draft[]> {
  const drafts = await Promise.all((await files.list(DRAFTS_FOLDER)).sort().map(claimDraft));
  return drafts.filter((draft) => draft !== null);
}

/** Lends a scratch folder to `work`. */
export async function inDraft<Result>(work: (draft: Draft) => Promise<Result>): Promise<Result> {
  const draft = await createDraft();
  try {
    return await work(draft);
  } finally {
    await draft.discard();
  }
}
