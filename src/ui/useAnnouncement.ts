import { useEffect } from 'react';

import { screenReader } from '../platform/screen-reader';

/** Has a screen reader say `text` whenever it changes. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) screenReader.announce(text);
  }, [text]);
}
