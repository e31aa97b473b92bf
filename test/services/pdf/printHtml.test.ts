import { printHtml, PRINT_TIMEOUT_MS } from '@/services/pdf/printHtml';

import { createFakeDeviceServices } from '../../fakes/createFakeDeviceServices';

const REQUEST = { html: '<p>Roof repair</p>', width: 595, height: 842 };

/** Each print stays pending until the test calls `finish` or `fail` on its entry in `prints`. */
function createManualPrinting() {
  const { fileStorage } = createFakeDeviceServices();
  const prints = [];
  const printToFile = () =>
    new Promise((resolve, fail) => {
      prints.push({
        fail,
        finish: (text = 'pdf') => resolve(fileStorage.createTemporaryFile('pdf', Buffer.from(text))),
      });
    });
  return { prints, services: { fileStorage, htmlPrinter: { engine: 'chromium', printToFile } } };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('starts a second print only after the first has ended', async () => {
  const { prints, services } = createManualPrinting();
  void printHtml(services, REQUEST);
  void printHtml(services, REQUEST);
  await flushPromises();
  expect(prints).toHaveLength(1);

  prints[0].finish();
  await flushPromises();

  expect(prints).toHaveLength(2);
});

test('retries a failed print', async () => {
  const { prints, services } = createManualPrinting();
  const result = printHtml(services, REQUEST);
  await flushPromises();

  prints[0].fail(new Error('WebView crashed'));
  await flushPromises();
  prints[1].finish('second');

  expect(Buffer.from(await result).toString()).toBe('second');
});

test('retries a print that exceeds the timeout', async () => {
  const { prints, services } = createManualPrinting();
  const result = printHtml(services, REQUEST);

  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);
  await jest.advanceTimersByTimeAsync(1);
  prints[1].finish('second');

  expect(Buffer.from(await result).toString()).toBe('second');
});

test('rejects with a message for the user after the second timeout', async () => {
  const { prints, services } = createManualPrinting();
  const result = printHtml(services, REQUEST).catch((error) => error);

  await jest.advanceTimersByTimeAsync(3 * PRINT_TIMEOUT_MS);

  expect((await result).userMessage).toBe('The PDF could not be made. Your document is safe. Try again.');
  expect(prints).toHaveLength(2);
});

describe('after a cancellation', () => {
  async function cancelRunningPrint() {
    const printing = createManualPrinting();
    const controller = new AbortController();
    const result = printHtml(printing.services, REQUEST, controller.signal).catch((error) => error);
    await flushPromises();
    controller.abort();
    return { ...printing, error: await result };
  }

  test('rejects without waiting for the print', async () => {
    const { error } = await cancelRunningPrint();

    expect(error.message).toContain('aborted');
  });

  test('holds the next print until the cancelled one has ended', async () => {
    const { prints, services } = await cancelRunningPrint();
    void printHtml(services, REQUEST);
    await flushPromises();
    expect(prints).toHaveLength(1);

    prints[0].finish();
    await flushPromises();

    expect(prints).toHaveLength(2);
  });

  test('removes the file that the print delivers', async () => {
    const { prints, services } = await cancelRunningPrint();

    prints[0].finish();
    await flushPromises();

    expect(await services.fileStorage.listFilePaths(services.fileStorage.cacheDirectory)).toEqual([]);
  });

  test('does not retry', async () => {
    const { prints } = await cancelRunningPrint();

    prints[0].fail(new Error('WebView crashed'));
    await flushPromises();

    expect(prints).toHaveLength(1);
  });
});
