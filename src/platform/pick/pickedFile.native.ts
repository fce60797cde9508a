import { File } from 'expo-file-system';

import type { PickedFile } from './types';

/** iOS hands over a copy, which is the app's to remove. Android lends the user's own file. */
export function pickedFileOf(uri: string, name: string, isCopy: boolean): PickedFile {
  return {
    uri,
    name,
    async release() {
      if (isCopy) new File(uri).delete();
    },
  };
}
