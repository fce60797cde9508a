import * as v from 'valibot';

import { AppError } from '../core/errors';
import { parseJson } from '../core/json';
import { files } from '../platform/files';
import { readBytes, writeText, writing } from '../platform/files/contents';
import { PreferencesSchema } from './preferences';
import { TakeSchema } from './take';

// The index is a journal: one line of JSON for each change, which counts only once its newline is
// there. So a change is atomic, and costs the same in a library of any size. See docs/storage.md.
const FORMAT_VERSION = 1;
const FOLDER = 'index';
const NEWLINE = 10;

const HeaderSchema = v.object({ format: v.number() });

const ChangeSchema = v.strictObject({
  put: v.optional(v.array(TakeSchema)),
  remove: v.optional(v.array(v.pick(TakeSchema, ['id', 'fileUri']))),
  preferences: v.optional(PreferencesSchema),
});

export type Change = v.InferOutput<typeof ChangeSchema>;

const pathOf = (generation: number) => `${FOLDER}/${generation}.jsonl`;
const lineOf = (value: object) =>
  `${JSON.stringify(value, (_, field: unknown) => field ?? undefined)}\n`;

/** Every call must be made under the library's lock. */
export class Journal {
  /** Lines that could not be read. While there are any, nothing is deleted on the journal's word. */
  damagedLineCount = 0;
  lineCount = 0;
  private generation = 0;
  private endByte = 0;

  /** What was written since the last call, by any tab. With `isWhole` it replaces all before it. */
  async readNew(): Promise<{ changes: Change[]; isWhole: boolean }> {
    const names = await files.list(FOLDER);
    const newest = Math.max(
      0,
      ...names.map((name) => Number(/^(\d+)\.jsonl$/.exec(name)?.[1] ?? 0)),
    );
    const isWhole = newest !== this.generation;
    const startByte = isWhole ? 0 : this.endByte;
    const bytes = newest === 0 ? new Uint8Array() : await readBytes(pathOf(newest), startByte);
    const whole = bytes.subarray(0, bytes.lastIndexOf(NEWLINE) + 1);
    const lines = new TextDecoder().decode(whole).split('\n').slice(0, -1);

    if (isWhole && newest > 0) {
      const header = parseJson(HeaderSchema, lines[0] ?? '');
      if (header && header.format > FORMAT_VERSION) throw new AppError('NEWER_FORMAT');
      if (header) lines.shift();
      this.damagedLineCount = header ? 0 : 1;
      this.lineCount = 0;
    }
    const changes = lines.flatMap((line) => parseJson(ChangeSchema, line) ?? []);
    this.damagedLineCount += lines.length - changes.length;
    this.lineCount += lines.length;
    this.generation = newest;
    this.endByte = startByte + whole.length;
    return { changes, isWhole };
  }

  /** Writes over a line that a crash left unfinished. `readNew` then returns the change. */
  async append(change: Change): Promise<void> {
    if (this.generation === 0) return this.rewrite([change]);
    const bytes = new TextEncoder().encode(lineOf(change));
    const path = pathOf(this.generation);
    await writing(path, (writer) => writer.write(bytes, this.endByte), { keep: true });
  }

  /** Starts a new journal, which takes over only once it is whole. A damaged one is set aside. */
  async rewrite(changes: readonly Change[]): Promise<void> {
    const unfinished = `${FOLDER}/next.tmp`;
    await writeText(unfinished, [{ format: FORMAT_VERSION }, ...changes].map(lineOf).join(''));
    await files.move(unfinished, pathOf(this.generation + 1));
    if (this.damagedLineCount > 0) {
      await files.move(pathOf(this.generation), `${pathOf(this.generation)}.damaged`);
    }
    await this.sweep(this.generation + 1);
  }

  /** Removes older journals, and a new one that was never finished. */
  async sweep(generation = this.generation): Promise<void> {
    for (const name of await files.list(FOLDER)) {
      const path = `${FOLDER}/${name}`;
      if (path !== pathOf(generation) && !name.endsWith('.damaged')) await files.remove(path);
    }
  }
}
