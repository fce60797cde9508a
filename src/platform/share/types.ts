import type { AppPath } from '../files/types';

export interface OutgoingFile {
  path: AppPath;
  /** Safe on every file system, with its extension. */
  fileName: string;
  mimeType: string;
}

/** `needsTap`: the browser's user activation has expired, so ask again from a new tap. */
export type ShareOutcome = 'done' | 'dismissed' | 'needsTap';

/** The caller may remove the file once a call has settled. */
export interface Sharer {
  /** Removes the copies that earlier shares left for the receiving app to read. */
  clearLeftovers(): void;
  shareFile(file: OutgoingFile): Promise<ShareOutcome>;
  /** Into a place that the user picks. */
  saveFile(file: OutgoingFile): Promise<ShareOutcome>;
  /** The mail composer where there is an address, else the share sheet. `copied`: it has neither. */
  composeMessage(message: {
    address: string | null;
    subject: string;
    body: string;
  }): Promise<'done' | 'dismissed' | 'copied'>;
}
