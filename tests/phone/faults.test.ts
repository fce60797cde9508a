import { cpSync } from 'node:fs';
import { Platform } from 'react-native';

import { NEUTRAL_EFFECTS } from '../../src/audio/effectSettings';
import { tone } from '../support/sounds';
import { fakeDisk } from './stand-ins/fileSystem';
import { audit, freshInstall, relaunch } from './support/launch';

// Both presets run the same storage code, so each takes one kind of fault.
const isCutOff = Platform.OS === 'ios';
const sound = tone(0.35);
let seededRoot;

beforeAll(async () => {
  await (await freshInstall()).importAudio(sound);
  seededRoot = fakeDisk.root;
});

/** Each gives the numbers of takes that may be there after a restart, beginning with the seeded pair. */
const WORK = {
  async record(app, promise) {
    const draft = await app.createRecordingDraft();
    const recording = await app.startRecording({
      path: draft.path,
      limitMs: 1000,
      onLevel() {},
      onEnd() {},
    });
    await app.fakeMicrophone.hear(sound);
    promise([4]);
    await recording.stop();
    await app.finish(draft.reverse());
  },
  async import(app, promise, isAlive) {
    promise([2, 4]);
    // Once Result has opened, a crash may not lose the take. A reported failure may.
    app.jobs.subscribe(() => isCutOff && isAlive() && app.jobs.get()[0].preview && promise([4]));
    if ((await app.importAudio(sound)).state === 'done' && isAlive()) promise([4]);
  },
  async render(app, promise, isAlive) {
    promise([2, 3]);
    const job = app.startEffectsRender(app.getTake(app.allTakeIds()[0]), 'original', {
      ...NEUTRAL_EFFECTS,
      speed: 2,
    });
    if ((await app.finish(job)).state === 'done' && isAlive()) promise([3]);
  },
  rename: (app) => app.renameTake(app.allTakeIds()[0], 'Renamed'),
  async delete(app, promise) {
    promise([0, 2]);
    await app.removeTakes(app.allTakeIds());
    promise([0]);
  },
};

test.each(Object.keys(WORK))(
  `%s survives ${isCutOff ? 'a crash' : 'a failure'} at every change to the disk`,
  async (name) => {
    let point = 0;
    for (let wasReached = true; wasReached; point++) {
      fakeDisk.wipe();
      cpSync(seededRoot, fakeDisk.root, { recursive: true });
      const app = await relaunch();
      let [changes, allowedCounts, where] = [0, [2], 'nowhere'];
      fakeDisk.onChange = ({ kind, path, applyPartly }) => {
        if (changes++ === point) {
          where = `${kind} ${path.split('library/')[1]}`;
          applyPartly();
          throw new Error('Fault');
        }
        if (isCutOff && changes > point) throw new Error('The app has crashed');
      };
      const isAlive = () => !isCutOff || changes <= point;
      await WORK[name](app, (counts) => (allowedCounts = counts), isAlive).catch(() => {});
      wasReached = changes > point;

      await relaunch();
      const { takes, faults } = audit();
      expect({ where, faults, isCountAllowed: allowedCounts.includes(takes.length) }).toEqual({
        where,
        faults: [],
        isCountAllowed: true,
      });
    }
    process.stdout.write(`${name}: ${point - 1} points ${isCutOff ? 'cut off' : 'failed'}\n`);
    expect(point).toBeGreaterThan(1);
  },
  900_000,
);
