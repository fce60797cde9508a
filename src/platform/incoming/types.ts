import type { PickedFile } from '../pick/types';

/** Files handed to the app: "Open with" on phones, drag and drop on the web. */
export interface Incoming {
  /** Also delivers the file that launched the app. Returns a function that stops listening. */
  listen(onFile: (file: PickedFile) => void): () => void;
}
