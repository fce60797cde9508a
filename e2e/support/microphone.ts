import { expect } from '@playwright/test';
import { copyFileSync } from 'node:fs';

import { ffprobe, scratchPath } from '../../tests/support/ffmpeg';
import { shown } from './app';
import { launchOptions } from './chromium';

// Chromium reads this file afresh, and from its start, each time the microphone is opened.
const microphoneWav = scratchPath('microphone.wav');

export const withScriptedMicrophone = {
  launchOptions: launchOptions({ microphoneWav: `${microphoneWav}%noloop` }),
};

/** Records a WAV in the challenge. */
export async function say(page, path, button = 'challenge-record') {
  copyFileSync(path, microphoneWav);
  await shown(page, button).click();
  const seconds = Math.ceil(Number(ffprobe(path).format.duration) + 0.2);
  await expect(shown(page, 'record-timer')).toHaveText(new RegExp(`0:0[${seconds}-9]`));
  await shown(page, 'challenge-stop').click();
}
