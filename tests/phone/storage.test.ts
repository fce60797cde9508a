import * as fc from 'fast-check';
import { appendFileSync, cpSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';

import { ffprobe, scratchPath } from '../support/ffmpeg';
import { tone } from '../support/sounds';
import { fakeDisk } from './stand-ins/fileSystem';
import { audit, freshInstall, relaunch } from './support/launch';

const FIXTURE = `${__dirname}/../fixtures/library-format-1`;
const journalPath = () => fakeDisk.pathOf(fakeDisk.files().find((path) => path.endsWith('.jsonl')));
const contents = () =>
  fakeDisk.files().map((path) => [path, readFileSync(fakeDisk.pathOf(path), 'base64')]);

function installFixture() {
  fakeDisk.wipe();
  cpSync(FIXTURE, fakeDisk.pathOf(''), { recursive: true });
}

async function recordWithoutStopping(app, seconds) {
  const draft = await app.createRecordingDraft();
  await app
    .startRecording({ path: draft.path, limitMs: 300_000, onLevel() {}, onEnd() {} })
    .then(async (recording) => {
      await app.fakeMicrophone.hear(tone(seconds));
      // Only the timers are stopped: the job that Stop would start never comes.
      await recording.stop();
    });
}

test('a library of format 1 opens whole, also after its folder has moved', async () => {
  installFixture();
  await relaunch();
  const moved = scratchPath('moved');
  renameSync(fakeDisk.root, moved);
  fakeDisk.root = moved;
  const app = await relaunch();
  const takes = app.findTakeIds('all', '').map(app.getTake);
  expect(takes.map(({ kind, name }) => `${kind} ${name}`)).toEqual([
    'video_reversed Clip',
    'video_original Clip',
    'rendered Robot 🤖',
    'reversed Hello',
    'original Hello',
  ]);
  expect(takes[2]).toMatchObject({
    madeFromId: takes[3].id,
    effects: { voice: 'robot', speed: 2 },
  });
  expect(takes[4].waveform).toHaveLength(200);
  expect(app.getPreferences()).toMatchObject({ language: 'de', lastFilter: 'video' });
  for (const take of takes) {
    await app.inDraft(async (draft) => {
      const { path } = await app.exportTake({ take }, draft);
      expect(Number(ffprobe(fakeDisk.pathOf(path)).format.duration)).toBeCloseTo(
        take.durationMs / 1000,
        0,
      );
    });
  }
  expect(audit().faults).toEqual([]);
});

test.each([
  ['garbage', (path) => writeFileSync(path, '\0\0\0{"remove\n[]\n')],
  ['cut in half', (path) => writeFileSync(path, readFileSync(path).subarray(0, 1500))],
  ['gone', (path) => rmSync(path)],
])('an index that is %s is rebuilt from the files, which all stay', async (_, damage) => {
  installFixture();
  const before = contents().filter(([path]) => path.startsWith('takes/'));
  damage(journalPath());
  const app = await relaunch();
  expect(app.launchState.get().rebuiltCount).toBeGreaterThan(0);
  expect(contents().filter(([path]) => path.startsWith('takes/'))).toEqual(before);
  const { takes, faults } = audit();
  expect(faults.filter((fault) => !fault.endsWith('.damaged'))).toEqual([]);
  expect(
    takes
      .map(({ kind, sourceId, durationMs }) => [kind, Boolean(sourceId), durationMs > 100])
      .sort(),
  ).toEqual([
    ['original', true, true],
    ['rendered', false, true],
    ['reversed', true, true],
    ['video_original', true, true],
    ['video_reversed', true, true],
  ]);
});

test('nothing is deleted on the word of a damaged index', async () => {
  installFixture();
  const [{ id, fileUri }] = audit().takes;
  appendFileSync(journalPath(), `garbage\n${JSON.stringify({ remove: [{ id, fileUri }] })}\n`);
  expect((await relaunch()).getTake(id)).not.toBeNull();
});

test('data from a newer version is left untouched', async () => {
  installFixture();
  writeFileSync(
    journalPath(),
    readFileSync(journalPath(), 'utf8').replace('{"format":1}', '{"format":2}'),
  );
  const before = contents();
  const app = await relaunch();
  expect(app.launchState.get().error.code).toBe('NEWER_FORMAT');
  expect((await app.importAudio(tone(1))).error.code).toBe('NEWER_FORMAT');
  await app.setPreferences({ language: 'fr' });
  await expect(app.removeTakes('all')).rejects.toThrow('NEWER_FORMAT');
  expect(contents()).toEqual(before);
});

test('a recording that was killed at 20 s is recovered', async () => {
  await recordWithoutStopping(await freshInstall(), 20);
  const app = await relaunch();
  expect(app.jobs.get()).toMatchObject([{ isRecovered: true, state: 'done' }]);
  expect(audit()).toMatchObject({
    faults: [],
    takes: [{ durationMs: 20_000 }, { durationMs: 20_000 }],
  });
});

test('a recording that keeps crashing its job is kept as it is, and not tried again', async () => {
  await recordWithoutStopping(await freshInstall(), 1);
  const draftFolder = fakeDisk.files()[0].replace(/[^/]*$/, '');
  ['resumed-0', 'resumed-1'].forEach((mark) =>
    writeFileSync(fakeDisk.pathOf(draftFolder + mark), '{}'),
  );
  expect((await relaunch()).jobs.get()[0].error.code).toBe('CRASHED');
  const app = await relaunch();
  expect(app.jobs.get()).toEqual([]);
  const [take] = audit().takes;
  expect(
    (await app.finish(app.startAudioPartner(app.getTake(take.id)))).take.durationMs,
  ).toBeCloseTo(1000, 0);
});

test('any sequence of library operations leaves names unique and links whole', async () => {
  const operation = fc.tuple(
    fc.constantFrom('pair', 'render', 'partner', 'rename', 'remove', 'removeBoth'),
    fc.nat(),
    fc.constantFrom('a', ' a ', 'a (2)', '🙂'.repeat(70)),
  );
  const property = fc.asyncProperty(
    fc.array(operation, { minLength: 10, maxLength: 30 }),
    async (operations) => {
      const app = await freshInstall();
      const { commitTakes } = require('../../src/takes/commit');
      const { newId } = require('../../src/takes/ids');
      const add = (...takes) =>
        app.inDraft(async (draft) => {
          const made = takes.map((take, index) => ({
            id: newId(),
            mimeType: '',
            durationMs: 1,
            createdAt: '2027-01-01T00:00:00Z',
            path: draft.path(`${index}.m4a`),
            ...take,
          }));
          for (const index of takes.keys()) await draft.writeNote(`${index}.m4a`, {});
          await commitTakes(draft, made);
        });
      for (const [name, choice, text] of operations) {
        const take = app.getTake(app.allTakeIds()[choice % app.allTakeIds().length]);
        const [a, b] = [newId(), newId()];
        if (!take || name === 'pair')
          await add(
            { id: a, kind: 'original', sourceId: b, challengeOfId: take?.id },
            { id: b, kind: 'reversed', sourceId: a },
          );
        else if (name === 'render') await add({ kind: 'rendered', madeFromId: take.id });
        else if (name === 'partner') await add({ kind: 'reversed', sourceId: take.id });
        else if (name === 'rename') await app.renameTake(take.id, text);
        else await app.removeTakes(name === 'remove' ? [take.id] : [take.id, take.sourceId]);
        expect(audit().faults).toEqual([]);
      }
      const shown = app.allStoredTakes();
      expect((await relaunch()).allStoredTakes()).toEqual(shown);
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 15 });
});
