import { AppError } from '../../core/errors';
import { fileHandle, ifMissing } from './opfs.web';
import type { Uri } from './types';

const outsideFiles = new Map<Uri, Blob>();

/** Gives a file from outside the app an address. */
export function registerBlob(blob: Blob): { uri: Uri; release(): void } {
  const uri = `blob:${crypto.randomUUID()}`;
  outsideFiles.set(uri, blob);
  return { uri, release: () => outsideFiles.delete(uri) };
}

export async function findBlob(uri: Uri): Promise<Blob | null> {
  if (uri.startsWith('blob:')) return outsideFiles.get(uri) ?? null;
  return fileHandle(uri)
    .then((handle) => handle.getFile())
    .catch(ifMissing(null));
}

export async function blobOf(uri: Uri): Promise<Blob> {
  const blob = await findBlob(uri);
  if (!blob) throw new AppError('FILE_MISSING');
  return blob;
}
