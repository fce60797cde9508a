import { pickedFileOf } from '../pick/pickedFile.web';
import type { Incoming } from './types';

interface LaunchQueue {
  setConsumer(consumer: (launch: { files: FileSystemFileHandle[] }) => void): void;
}

/** The page's style sheet outlines the window while this class is set. */
const showDropCue = (isShown: boolean) => document.body.classList.toggle('dropping', isShown);

export const incoming: Incoming = {
  listen(onFile) {
    const listeners = new AbortController();
    const on = (type: 'dragover' | 'dragleave' | 'drop', handle: (event: DragEvent) => void) =>
      window.addEventListener(
        type,
        (event) => {
          if (!event.dataTransfer?.types.includes('Files')) return;
          // The browser would otherwise leave the app to show the file.
          event.preventDefault();
          showDropCue(type === 'dragover');
          handle(event);
        },
        { signal: listeners.signal },
      );
    on('dragover', () => {});
    on('dragleave', () => {});
    on('drop', ({ dataTransfer }) => {
      const file = dataTransfer?.files[0];
      if (file) onFile(pickedFileOf(file));
    });
    // "Open with" for the installed app, in the browsers that have it.
    (window as { launchQueue?: LaunchQueue }).launchQueue?.setConsumer(({ files: [handle] }) => {
      void handle?.getFile().then((file) => onFile(pickedFileOf(file)));
    });
    return () => listeners.abort();
  },
};
