import { test as base, expect } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Each worker serves the built app on a free port. Any uncaught error or foreign request fails the test. */
export const test = base.extend({
  origin: [
    async ({ browserName: _ }, use) => {
      const server = createServer(sirv('dist', { dev: true })).listen(0, '127.0.0.1');
      await once(server, 'listening');
      await use(`http://127.0.0.1:${server.address().port}`);
      server.closeAllConnections();
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ origin }, use) => use(origin),
  permissions: [['microphone'], { option: true }],
  context: async ({ context, origin }, use) => {
    const faults = [];
    context.on('weberror', (error) => faults.push(error.error().stack));
    context.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol.startsWith('http') && url.origin !== origin) faults.push(`Sent to ${url}`);
    });
    await use(context);
    expect(faults).toEqual([]);
  },
});

export { expect };
