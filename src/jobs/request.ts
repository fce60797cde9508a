import * as v from 'valibot';

import { defaultName, uniqueName } from '../takes/naming';
import { isNameTaken } from '../takes/store';

export const REQUEST_NOTE = 'request.json';

/** Written into a draft once its input is there, so that a later launch can finish the job. */
export const RequestSchema = v.object({
  type: v.picklist(['audio', 'video']),
  takeId: v.string(),
  createdAt: v.string(),
  /** The input's name in the draft. */
  input: v.pipe(v.string(), v.regex(/^input\.\w+$/)),
  mimeType: v.string(),
  /** Whether the input itself becomes the original, byte for byte. */
  keepsInput: v.boolean(),
  importedName: v.nullable(v.string()),
  isFromMicrophone: v.boolean(),
  /** 0 while it is not known. */
  durationMs: v.number(),
});

export type Request = v.InferOutput<typeof RequestSchema>;

/** The name that the takes will get. */
export function nameFor({ createdAt }: Pick<Request, 'createdAt'>): string {
  return uniqueName(defaultName(createdAt), isNameTaken);
}
