import { tone } from '../tests/support/sounds';
import { consistentTakes, importAudio, pickFile, shown } from './support/app';
import { expect, test } from './support/test';

/** Every change to the disk is a message to one worker. The one numbered `window.fault.point` goes wrong. */
function interceptDisk() {
  const post = Worker.prototype.postMessage;
  let run = { name: '', length: 0 };
  Worker.prototype.postMessage = function (message, transfer) {
    const { fault } = window;
    const operation = message.path?.[0];
    if (!fault || !['open', 'write', 'close', 'move', 'remove'].includes(operation))
      return post.call(this, message, transfer);
    if (fault.where && fault.isCutOff) return;
    // A recording is many writes of one kind; the first three stand for the rest.
    const name = `${operation} ${message.argumentList[0].value}`;
    run = { name, length: name === run.name ? run.length + 1 : 1 };
    if (run.length > 3 || fault.count++ !== fault.point) return post.call(this, message, transfer);
    fault.where = name;
    fault.hadOpened = Boolean(document.querySelector('[data-testid="result-screen"]'));
    if (operation === 'write')
      message.argumentList[1].value = message.argumentList[1].value.slice(0, 10);
    if (operation === 'write' || operation === 'close')
      post.call(this, { ...message, id: 'unanswered' });
    const value = { isError: true, value: { name: 'QuotaExceededError', message: 'Full' } };
    const reply = new MessageEvent('message', {
      data: { id: message.id, type: 'HANDLER', name: 'throw', value },
    });
    if (!fault.isCutOff) setTimeout(() => this.dispatchEvent(reply));
  };
}

const sound = tone(0.4);
const onResult = (takes) => `/?screen=Result&take=${takes[0].id}`;

/** `start` is where the work begins. `mayAdd` is by how many takes the library may have grown after a restart. */
const WORK = {
  record: {
    start: () => '/',
    async act(page) {
      await shown(page, 'record-button').click();
      await page.waitForFunction(
        () =>
          window.fault.where ||
          document.querySelector('[role="timer"]').textContent.startsWith('0:01'),
      );
      if (!(await page.evaluate(() => window.fault.where))) {
        await page.evaluate(() => (window.fault.hasRecorded = true));
        await shown(page, 'record-button').click();
      }
    },
    mayAdd: ({ hasRecorded }) => (hasRecorded ? [2] : [0, 2]),
  },
  import: {
    start: () => '/',
    act: (page) => pickFile(page, sound),
    mayAdd: ({ isCutOff, hadOpened }) => (isCutOff && hadOpened ? [2] : [0, 2]),
  },
  render: {
    start: onResult,
    async act(page) {
      await shown(page, 'voice-robot').click();
      await shown(page, 'save-effects').click();
    },
    mayAdd: () => [0, 1],
  },
  rename: {
    start: onResult,
    async act(page) {
      await shown(page, 'rename').click();
      await shown(page, 'rename-save').click();
    },
    mayAdd: () => [0],
  },
  delete: {
    start: onResult,
    async act(page) {
      await shown(page, 'delete').click();
      await shown(page, 'dialog-both').click();
    },
    mayAdd: () => [0, -2],
  },
};

const isOver = () =>
  (window.fault.isCutOff && window.fault.where) ||
  (window.fault.count > 0 &&
    !document.querySelector('[data-testid="job-progress"], [data-testid="discard-recording"]'));

for (const [name, { start, act, mayAdd }] of Object.entries(WORK)) {
  for (const isCutOff of [true, false]) {
    test(`${name} survives ${isCutOff ? 'a crash' : 'a full disk'} at every change to the disk`, async ({
      page,
    }) => {
      test.setTimeout(600_000);
      await page.addInitScript(interceptDisk);
      let takes = [];
      for (let point = 0; ; point++) {
        if (takes.length === 0) {
          await page.goto('/');
          await importAudio(page, sound);
          takes = await consistentTakes(page);
        }
        await page.goto(start(takes));
        await expect(shown(page, 'record-button').or(shown(page, 'play-pause'))).toBeVisible();
        await page.waitForTimeout(200);
        await page.evaluate((fault) => (window.fault = fault), { point, isCutOff, count: 0 });
        await act(page);
        await page.waitForFunction(isOver);
        await page.waitForTimeout(200);
        const fault = await page.evaluate(() => window.fault);

        await page.goto('/');
        await expect(shown(page, 'record-button')).toBeVisible();
        const before = takes;
        takes = await consistentTakes(page);
        expect(mayAdd(fault), fault.where).toContain(takes.length - before.length);
        if (name !== 'delete')
          expect(takes.map(({ id }) => id)).toEqual(
            expect.arrayContaining(before.map(({ id }) => id)),
          );
        if (!fault.where) {
          console.log(`${name}: ${point} points ${isCutOff ? 'cut off' : 'failed'}`);
          expect(point).toBeGreaterThan(1);
          return;
        }
      }
    });
  }
}
