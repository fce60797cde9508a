import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';

import { auditLibrary } from '../../support/library';
import { fakeDisk } from '../stand-ins/fileSystem';

// These hold no state of the app's, and are slow to load again.
for (const name of [
  'mediabunny',
  'react-native',
  'valibot',
  'tinybase/store',
  'tinybase/indexes',
]) {
  const loaded = require(name);
  jest.doMock(name, () => loaded);
}

/** Starts the app afresh, without screens, on the disk as it is. The previous launch is dead from here on. */
export async function relaunch() {
  fakeDisk.onChange = null;
  jest.resetModules();
  const app = {
    ...require('../../../src/jobs/derive'),
    ...require('../../../src/jobs/exportTake'),
    ...require('../../../src/jobs/launch'),
    ...require('../../../src/jobs/recorder'),
    ...require('../../../src/jobs/recordingDraft'),
    ...require('../../../src/jobs/renderEffects'),
    ...require('../../../src/jobs/reverseAudio'),
    ...require('../../../src/jobs/runner'),
    ...require('../../../src/jobs/video/deriveVideo'),
    ...require('../../../src/jobs/video/reverseVideo'),
    ...require('../../../src/takes/draft'),
    ...require('../../../src/takes/library'),
    ...require('../../../src/takes/store'),
    ...require('../stand-ins/audioStudio'),
    ...require('../stand-ins/mediaCodec'),
  };
  await app.launch();
  for (const { id } of app.jobs.get()) await app.whenSettled(id);

  /** Gives the job as it ended, with the path of the take that it made. */
  app.finish = async (job) => {
    const ended = await app.whenSettled(job.id);
    const take = app.getTake(job.takeId);
    return { ...ended, take, path: take && fakeDisk.pathOf(take.fileUri) };
  };
  app.importAudio = (path, range) => app.finish(app.startAudioImport(picked(path), range));
  app.importVideo = (path, range) => app.finish(app.startVideoImport(picked(path), range));
  return app;
}

export const picked = (path) => ({
  uri: pathToFileURL(path).href,
  name: basename(path),
  release: async () => {},
});

export const audit = () =>
  auditLibrary(fakeDisk.files(), (path) => readFileSync(fakeDisk.pathOf(path), 'utf8'));

export function freshInstall() {
  fakeDisk.wipe();
  return relaunch();
}
