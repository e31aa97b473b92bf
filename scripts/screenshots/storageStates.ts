import type { Browser, BrowserContextOptions } from 'playwright-core';

import type { Scene } from './Scene';

const STARTUP_TIMEOUT_MS = 120_000;

type StorageState = BrowserContextOptions['storageState'];

async function createStorageState(browser: Browser, url: URL): Promise<StorageState> {
  const context = await browser.newContext({ viewport: { width: 390, height: 844 }, locale: 'en-GB' });
  const page = await context.newPage();
  page.setDefaultTimeout(STARTUP_TIMEOUT_MS);
  const uncaughtError = new Promise<never>((_resolve, reject) => page.once('pageerror', reject));
  await Promise.race([
    uncaughtError,
    page.goto(url.href).then(() => page.locator('#root > *').first().waitFor({ state: 'attached' })),
  ]);
  // Leaving the app ends its writes.
  await page.goto(new URL('/blank.html', url).href);
  await page.evaluate(() => localStorage.setItem('disclaimerAcceptedAt', new Date().toISOString()));
  const storageState = await context.storageState({ opfs: true });
  await context.close();
  return storageState;
}

/** Returns a function that prepares each kind of data once, through the app, for all scenes that start from it. */
export function createStorageStateCache(browser: Browser, previewUrl: string) {
  const storageStates = new Map<Scene['data'], StorageState>();
  return async function getStorageState(data: Scene['data'] = 'sample'): Promise<StorageState> {
    if (data === 'firstLaunch') return undefined;
    if (!storageStates.has(data)) {
      storageStates.set(
        data,
        await createStorageState(browser, new URL(data === 'sample' ? '/?sample' : '/', previewUrl)),
      );
    }
    return storageStates.get(data);
  };
}
