import { PDFDocument } from '@cantoo/pdf-lib';
import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';

import { closePrintBrowser } from '../../dev/printing/chromium';
import { createChromiumHtmlPrinter } from '../../dev/printing/chromiumHtmlPrinter';
import { createFakeDeviceServices } from './createFakeDeviceServices';

afterAll(closePrintBrowser);

async function listArchive(bytes) {
  const { fileStorage, zipArchiver } = createFakeDeviceServices();
  return zipArchiver.listEntries(await fileStorage.createTemporaryFile('zip', bytes));
}

test('the archiver reports an encrypted entry', async () => {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { password: 'secret', useWebWorkers: false });
  await writer.add('a.txt', new TextReader('abc'));
  expect(await listArchive(await writer.close())).toEqual([
    { path: 'a.txt', sizeBytes: 3, isDirectory: false, isEncrypted: true },
  ]);
});

test('the archiver lists an entry whose path leaves the archive', async () => {
  expect(await listArchive(zipSync({ '../a.txt': strToU8('abc') }))).toMatchObject([{ path: '../a.txt' }]);
});

test('the archiver rejects a truncated archive', async () => {
  const bytes = zipSync({ 'a.txt': strToU8('abc') }).subarray(0, -30);
  await expect(listArchive(bytes)).rejects.toMatchObject({ code: 'UnreadableArchive' });
});

test('the image converter applies the EXIF orientation', async () => {
  const { fileStorage, imageConverter } = createFakeDeviceServices();
  const image = sharp({ create: { width: 40, height: 20, channels: 3, background: 'red' } });
  const bytes = await image.withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const sourcePath = await fileStorage.createTemporaryFile('jpg', bytes);
  const conversion = { sourcePath, format: 'jpeg', quality: 0.8, selectWidth: ({ width }) => width / 2 };
  expect(await imageConverter.convertImage(conversion)).toMatchObject({ width: 10, height: 20 });
});

test.each([
  ['recording', (device) => device.htmlPrinter],
  ['Chromium', (device) => createChromiumHtmlPrinter(device.fileStorage)],
])('the %s printer makes a page of the requested size', async (_name, getPrinter) => {
  const device = createFakeDeviceServices();
  const path = await getPrinter(device).printToFile({ html: '<p>Text</p>', width: 515, height: 720 });
  const page = (await PDFDocument.load(await device.fileStorage.readBytes(path))).getPage(0);
  expect(page.getSize()).toEqual({ width: expect.closeTo(515, -0.3), height: expect.closeTo(720, -0.3) });
});
