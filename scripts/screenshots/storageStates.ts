import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import type { Scene } from './Scene';

const STARTUP_TIMEOUT_MS = 120_000;

type StorageState = BrowserContextOptions['storageState'];

async function acceptDisclaimer(page: Page): Promise<void> {
  await page.getByRole('button', { name: /I understand/ }).click();
  await page.getByRole('tab', { name: /Settings/ }).waitFor();
}

async function createStorageState(browser: Browser, url: string): Promise<StorageState> {
  const context = await browser.newContext({ viewport: { width: 390, height: 844 }, locale: 'en-GB' });
  const page = await context.newPage();
  page.setDefaultTimeout(STARTUP_TIMEOUT_MS);
  const uncaughtError = new Promise<never>((_resolve, reject) => page.once('pageerror', reject));
  await Promise.race([uncaughtError, page.goto(url).then(() => acceptDisclaimer(page))]);
  // Closing the page first ends its writes.
  await page.close();
  const storageState = await context.storageState({ opfs: true });
  await context.close();
  return storageState;
}

/** Returns a function that prepares each kind of data once, through the app, for all scenes that start from it. */
export function createStorageStateCache(browser: Browser, previewUrl: string) {
  const storageStates = new Map<Scene['data'], Promise<StorageState>>();
  return async function getStorageState(data: Scene['data'] = 'sample'): Promise<StorageState> {
    if (data === 'firstLaunch') return undefined;
    if (!storageStates.has(data)) {
      storageStates.set(
        data,
        createStorageState(browser, new URL(data === 'sample' ? '/?sample' : '/', previewUrl).href),
      );
    }
    return storageStates.get(data);
  };
}
