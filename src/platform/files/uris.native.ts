import { Paths } from 'expo-file-system';

import type { Uri } from './types';

/** A folder of its own, so that one flag keeps everything out of iOS's backups. */
const APP_FOLDER = 'library';

/** The address that native code needs. It holds only until the next update of the app. */
export function nativeUriOf(uri: Uri): string {
  return uri.includes('://') ? uri : Paths.join(Paths.document, APP_FOLDER, uri);
}
