import 'react-native-get-random-values';

import { v7, validate } from 'uuid';

/** A version 7 uuid, which holds the time it was made. */
export function newId(): string {
  return v7();
}

export function timeOfId(id: string): Date | null {
  return validate(id) ? new Date(parseInt(id.replace('-', '').slice(0, 12), 16)) : null;
}
