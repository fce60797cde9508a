import type { Uri } from '../files/types';

export interface PickedFile {
  uri: Uri;
  name: string;
  /** Drops the copy or handle that picking made. The user's own file is never touched. */
  release(): Promise<void>;
}

/** Each opens the system's picker, and resolves to null when it is dismissed. */
export interface Picker {
  pickAudio(): Promise<PickedFile | null>;
  pickVideo(): Promise<PickedFile | null>;
}
