import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** CHROMIUM_PATH, else one on PATH, else undefined for Playwright's own. */
function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => join(folder, name)));
  return process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
}

/** `microphoneWav` is what the fake microphone plays, over and over. */
export function launchOptions({ microphoneWav = '' } = {}) {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      ...(microphoneWav ? [`--use-file-for-fake-audio-capture=${microphoneWav}`] : []),
    ],
  };
}
