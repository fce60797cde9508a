import { AppError } from '../../core/errors';
import { blobOf } from '../files/blobs.web';
import { mailtoUrl } from './mailto';
import type { OutgoingFile, ShareOutcome, Sharer } from './types';

const DOWNLOAD_URL_LIFE_MS = 60_000;

/** In memory, because the browser reads it after the caller has removed the file. */
async function detachedFile({ path, fileName, mimeType }: OutgoingFile): Promise<File> {
  // Chrome shares .m4a only under this type.
  const type = mimeType === 'audio/mp4' ? 'audio/x-m4a' : mimeType;
  return new File([await new Response((await blobOf(path)).stream()).blob()], fileName, { type });
}

function download(file: File): ShareOutcome {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFE_MS);
  return 'done';
}

const nameOf = (error: unknown) => (error instanceof DOMException ? error.name : null);

export const sharer: Sharer = {
  clearLeftovers() {},

  async shareFile(outgoing) {
    const file = await detachedFile(outgoing);
    if (!navigator.canShare?.({ files: [file] })) return download(file);
    if (!navigator.userActivation.isActive) return 'needsTap';
    try {
      await navigator.share({ files: [file] });
      return 'done';
    } catch (cause) {
      if (nameOf(cause) === 'AbortError') return 'dismissed';
      // The browser does not share this type of file.
      if (nameOf(cause) === 'NotAllowedError') return download(file);
      throw new AppError('SHARE_FAILED', { cause });
    }
  },

  saveFile: async (outgoing) => download(await detachedFile(outgoing)),

  async composeMessage({ address, subject, body }) {
    if (address) {
      const href = mailtoUrl(address, subject, body);
      Object.assign(document.createElement('a'), { href }).click();
      return 'done';
    }
    try {
      if (!navigator.canShare?.({ text: body })) {
        await navigator.clipboard.writeText(body);
        return 'copied';
      }
      await navigator.share({ title: subject, text: body });
      return 'done';
    } catch (cause) {
      if (nameOf(cause) === 'AbortError') return 'dismissed';
      throw new AppError('SHARE_FAILED', { cause });
    }
  },
};
