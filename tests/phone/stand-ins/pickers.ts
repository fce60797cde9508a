// expo-document-picker and react-native-image-picker.
import { copyFileSync } from 'node:fs';
import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

import { scratchPath } from '../../support/ffmpeg';

export const fakePicker = {
  /** What the user picks next; null to dismiss. */
  path: null,
  /** The copy that iOS made of it. */
  copy: null,
};

function pick() {
  const name = basename(fakePicker.path);
  if (Platform.OS === 'android')
    return { name, uri: `content://provider${pathToFileURL(fakePicker.path).pathname}` };
  fakePicker.copy = scratchPath(name);
  copyFileSync(fakePicker.path, fakePicker.copy);
  return { name, fileName: name, uri: pathToFileURL(fakePicker.copy).href };
}

export const getDocumentAsync = async () => ({
  canceled: !fakePicker.path,
  assets: fakePicker.path ? [pick()] : null,
});

export async function launchImageLibrary({ includeExtra }) {
  if (includeExtra) return { errorCode: 'permission' };
  return fakePicker.path ? { assets: [pick()] } : { didCancel: true };
}
