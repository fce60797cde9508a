import { test as base, expect } from '@playwright/test';

import { serve } from './serve';

/** Each worker serves the built app on a free port. Any uncaught error or foreign request fails the test. */
export const test = base.extend({
  origin: [({ browserName: _ }, use) => serve('dist', use), { scope: 'worker' }],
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
