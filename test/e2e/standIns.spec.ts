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
