import { defineConfig } from '@playwright/test';

import { launchOptions } from './e2e/support/chromium';

export default defineConfig({
  ...(process.env.MEDIA_FOLDER
    ? { testDir: 'e2e/files' }
    : { testDir: 'e2e', testIgnore: 'files/*' }),
  workers: '75%',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    launchOptions: launchOptions(),
  },
});
