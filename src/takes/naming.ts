import dayjs from 'dayjs';
import * as v from 'valibot';

import { AppError } from '../core/errors';
import { MAX_NAME_LENGTH } from '../core/limits';

const NameSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());

export function defaultName(createdAt: string): string {
  return dayjs(createdAt).format('YYYY-MM-DD HH:mm:ss');
}

/** Counts code points, so that 60 emoji fit and none is cut in half. */
export function limitName(name: string, length = MAX_NAME_LENGTH): string {
  return Array.from(name).slice(0, length).join('');
}

/** `wanted`, trimmed and within the limit, with " (2)", " (3)" and so on while it is taken. */
export function uniqueName(wanted: string, isTaken: (name: string) => boolean): string {
  const parsed = v.safeParse(NameSchema, wanted);
  if (!parsed.success) throw new AppError('EMPTY_NAME');
  for (let count = 1; ; count++) {
    const suffix = count === 1 ? '' : ` (${count})`;
    const name = limitName(parsed.output, MAX_NAME_LENGTH - suffix.length).trimEnd() + suffix;
    if (!isTaken(name)) return name;
  }
}
