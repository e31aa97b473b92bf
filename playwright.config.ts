import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/printing/chromium';

const port = process.env.PORT ?? '5174';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  webServer: { command: 'npm run dev', url: baseURL, env: { PORT: port, HOT_RELOAD: 'off' } },
});
