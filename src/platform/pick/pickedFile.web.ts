import { registerBlob } from '../files/blobs.web';
import type { PickedFile } from './types';

export function pickedFileOf(file: File): PickedFile {
  const { uri, release } = registerBlob(file);
  return { uri, name: file.name, release: async () => release() };
}
