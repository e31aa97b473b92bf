import { join } from 'node:path';

import { CONTRACT_CASES } from '../contracts/deviceContract';
import { expect, test } from './fixtures';

const CONTRACT_URL = `/@fs${join(__dirname, '../contracts/deviceContract.ts')}`;

/** Returns a handle to the stand-ins, in a page of the preview's origin that does not start the app. */
async function loadStandIns(page) {
  await page.goto('/blank.html');
  return page.evaluateHandle(async () => {
    await import('/@vite/env');
    const { createBrowserDeviceServices } = await import('/browser/createBrowserDeviceServices.ts');
    return createBrowserDeviceServices();
  });
}

for (const { name, expected, failure } of CONTRACT_CASES) {
  test(`the preview device: ${name}`, async ({ page }) => {
    const standIns = await loadStandIns(page);
    const result = await standIns.evaluate(
      async (services, [url, caseName]) => (await import(url)).runContractCase(caseName, services),
      [CONTRACT_URL, name],
    );
    expect(result).toEqual(failure ? expect.stringContaining(failure) : expected);
  });
}

test('a committed row survives a reload', async ({ page }) => {
  const standIns = await loadStandIns(page);
  await standIns.evaluate(async ({ fileStorage, openSqlConnection }) => {
    await fileStorage.createDirectory(fileStorage.dataDirectory);
    await (await openSqlConnection()).execute("CREATE TABLE notes AS SELECT 'saved' AS text", []);
  });

  const reloadedStandIns = await loadStandIns(page);
  const { rows } = await reloadedStandIns.evaluate(async ({ openSqlConnection }) =>
    (await openSqlConnection()).execute('SELECT text FROM notes', []),
  );
  expect(rows).toEqual([{ text: 'saved' }]);
});

test('the print route refuses a request that does not come from the preview', async ({ request }) => {
  const response = await request.post('/print', { data: { html: '', width: 100, height: 100 } });
  expect(response.status()).toBe(403);
});

test('the picker returns the file from the file chooser', async ({ page }) => {
  const standIns = await loadStandIns(page);
  page.on('filechooser', (chooser) =>
    chooser.setFiles({ name: 'plan.txt', mimeType: 'text/plain', buffer: Buffer.from('abc') }),
  );
  const pickedFile = await standIns.evaluate(async ({ filePicker, fileStorage }) => {
    const [file] = await filePicker.pickFiles({ filter: 'attachment', multiple: false });
    const path = `${fileStorage.cacheDirectory}/picked`;
    await file.copyTo(path);
    return { name: file.name, text: atob(await fileStorage.readBase64(path, 0, 10)) };
  });
  expect(pickedFile).toEqual({ name: 'plan.txt', text: 'abc' });
});

test('a shared file is downloaded under its name on disk', async ({ page }) => {
  const standIns = await loadStandIns(page);
  const download = page.waitForEvent('download');
  await standIns.evaluate(async ({ fileStorage, shareSheet }) => {
    const path = `${fileStorage.cacheDirectory}/plan.txt`;
    await fileStorage.appendBase64(path, btoa('abc'));
    await shareSheet.shareFiles([{ path, mime: 'text/plain' }]);
  });
  expect((await download).suggestedFilename()).toBe('plan.txt');
});
