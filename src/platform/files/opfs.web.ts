export function splitPath(path: string): { parent: string; name: string } {
  const slash = path.lastIndexOf('/');
  return { parent: path.slice(0, Math.max(0, slash)), name: path.slice(slash + 1) };
}

/** Apps under different paths of one site share its storage, so this one keeps to its own folder. */
const APP_FOLDER = 'voice-reversal-recorder';

export async function folderHandle(path: string, create = false) {
  let folder = await navigator.storage.getDirectory();
  for (const name of [APP_FOLDER, ...path.split('/').filter(Boolean)]) {
    folder = await folder.getDirectoryHandle(name, { create });
  }
  return folder;
}

export async function fileHandle(path: string, create = false) {
  const { parent, name } = splitPath(path);
  return (await folderHandle(parent, create)).getFileHandle(name, { create });
}

/** Gives `fallback` in place of a "not found" error. */
export function ifMissing<T>(fallback: T) {
  return (error: unknown): T => {
    if (error instanceof Error && error.name === 'NotFoundError') return fallback;
    throw error;
  };
}
