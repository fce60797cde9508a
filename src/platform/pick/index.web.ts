import { pickedFileOf } from './pickedFile.web';
import type { PickedFile, Picker } from './types';

function pick(accept: string): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? pickedFileOf(file) : null);
    };
    // Safari loses the choice of an input that is not on the page.
    document.body.appendChild(input).click();
  });
}

export const picker: Picker = {
  // Any file: voice notes often come with no extension, or the wrong one.
  pickAudio: () => pick(''),
  pickVideo: () => pick('video/*,.mkv'),
};
