import sharp from 'sharp';

import { DeviceError } from '@/domain/errors';
import { importFile, importLogo } from '@/services/files/importFile';

import {
  buildImage,
  buildPdfBytes,
  buildZipBytes,
  HEIC_BYTES,
  listDeviceFiles,
  MEGABYTE,
  pickTestFiles,
  readStoredBytes,
} from '../../support/fileSamples';
import { startTestServices } from '../../support/services';

let context;

beforeEach(async () => {
  context = await startTestServices();
});

async function importTestFile(file, importer = importFile) {
  const [pickedFile] = await pickTestFiles(context, [file]);
  return importer(context, pickedFile);
}

async function readMetadata(relativePath) {
  return sharp(await readStoredBytes(context, relativePath)).metadata();
}

describe('an ordinary file', () => {
  test.each([
    ['an uppercase name', { name: 'SCAN.PDF', bytes: buildPdfBytes() }],
    ['accents and URI characters in its name', { name: 'Certificat n°3 – José #2 (100%).pdf', bytes: buildPdfBytes() }],
    ['no extension', { name: 'scan', bytes: buildPdfBytes() }],
    ['no name', { name: null, bytes: buildPdfBytes() }],
    ['an unknown size', { name: 'scan.pdf', bytes: buildPdfBytes(), sizeBytes: null }],
    ['a size wrongly reported as 0', { name: 'scan.pdf', bytes: buildPdfBytes(), sizeBytes: 0 }],
    ['bytes before %PDF', { name: 'scan.pdf', bytes: Buffer.concat([Buffer.from('\ufeff\r\n'), buildPdfBytes()]) }],
    ['exactly 25 MB', { name: 'scan.pdf', bytes: buildPdfBytes(25 * MEGABYTE) }],
  ])('stores a PDF with %s unchanged, under a generated relative path', async (_description, file) => {
    const storedFile = await importTestFile(file);

    expect(storedFile).toEqual({
      filePath: expect.stringMatching(/^files\/[0-9a-f-]+\.pdf$/),
      mime: 'application/pdf',
      sizeBytes: file.bytes.length,
      thumbnailPath: null,
    });
    expect(file.bytes.equals(await readStoredBytes(context, storedFile.filePath))).toBe(true);
  });

  // PickedFile carries no MIME type, so application/x-zip-compressed cannot affect the result.
  test('stores a ZIP archive as application/zip, whatever its provider reports', async () => {
    const [pickedFile] = await pickTestFiles(context, [{ name: 'results', bytes: buildZipBytes() }]);
    const storedFile = await importFile(context, { ...pickedFile, type: 'application/x-zip-compressed' });
    expect(storedFile.mime).toBe('application/zip');
  });

  test('converts HEIC bytes named .jpg to JPEG', async () => {
    context.imageConverter.registerDecoding(HEIC_BYTES, await buildImage().png().toBuffer());
    const { filePath, mime } = await importTestFile({ name: 'IMG_0001.jpg', bytes: HEIC_BYTES });
    expect([mime, (await readMetadata(filePath)).format]).toEqual(['image/jpeg', 'jpeg']);
  });

  test('stores a JPEG with EXIF orientation 6 upright', async () => {
    const bytes = await buildImage({ width: 80, height: 40 }).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { filePath } = await importTestFile({ name: 'card.jpg', bytes });
    const { width, height, orientation } = await readMetadata(filePath);
    expect({ width, height, orientation }).toEqual({ width: 40, height: 80, orientation: undefined });
  });

  test('removes the GPS position from a photo', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
    const { filePath } = await importTestFile({
      name: 'card.jpg',
      bytes: await buildImage().withExif(exif).jpeg().toBuffer(),
    });
    expect((await readMetadata(filePath)).exif).toBeUndefined();
  });

  test('scales a 12 megapixel photo down to 6', async () => {
    const bytes = await buildImage({ width: 4000, height: 3000 }).jpeg().toBuffer();
    const { filePath } = await importTestFile({ name: 'site.jpg', bytes });
    expect(await readMetadata(filePath)).toMatchObject({ width: 2828, height: 2121 });
  });

  test('keeps a long PNG screenshot at its full size', async () => {
    const bytes = await buildImage({ width: 700, height: 8000 }).png().toBuffer();
    const { filePath } = await importTestFile({ name: 'screenshot.png', bytes });
    expect(await readMetadata(filePath)).toMatchObject({ format: 'png', width: 700, height: 8000 });
  });

  test('gives a photo a small thumbnail', async () => {
    const bytes = await buildImage({ width: 2000, height: 1000 }).jpeg().toBuffer();
    const { thumbnailPath } = await importTestFile({ name: 'site.jpg', bytes });
    expect(await readMetadata(thumbnailPath)).toMatchObject({ width: 316, height: 158 });
  });

  test('leaves only the photo and its thumbnail on the device', async () => {
    const { filePath, thumbnailPath } = await importTestFile({
      name: 'site.jpg',
      bytes: await buildImage().jpeg().toBuffer(),
    });
    expect((await listDeviceFiles(context)).map((name) => `files/${name}`)).toEqual([filePath, thumbnailPath]);
  });
});

describe('bad input', () => {
  test.each([
    ['30 MB', { bytes: buildPdfBytes(30 * MEGABYTE) }, /^Files must be 25 MB or smaller$/],
    ['25 MB and one byte, with an unknown size', { bytes: buildPdfBytes(25 * MEGABYTE + 1), sizeBytes: null }, /25 MB/],
    ['an empty file', { bytes: new Uint8Array() }, /empty/],
    ['a Word file', { bytes: buildZipBytes('[Content_Types].xml') }, /Save it as a PDF/],
    ['text named .pdf', { bytes: Buffer.from('Notes') }, /JPEG, PNG, HEIC, PDF or ZIP/],
    ['an image that cannot be decoded', { bytes: HEIC_BYTES }, /could not be read/],
  ])('names the cause and leaves no file for %s', async (_description, file, expectedMessage) => {
    await expect(importTestFile({ name: 'scan.pdf', ...file })).rejects.toMatchObject({
      userMessage: expect.stringMatching(expectedMessage),
    });
    expect(await listDeviceFiles(context)).toEqual([]);
  });

  test('does not copy a file whose reported size is too large', async () => {
    const copyTo = jest.fn();
    await expect(importFile(context, { name: 'scan.pdf', sizeBytes: 30 * MEGABYTE, copyTo })).rejects.toThrow(
      'maximum',
    );
    expect(copyTo).not.toHaveBeenCalled();
  });

  test('leaves no partial file when the disk fills during the copy', async () => {
    context.fileStorage.setFreeBytes(1000);
    await expect(importTestFile({ name: 'scan.pdf', bytes: buildPdfBytes(5000) })).rejects.toMatchObject({
      code: 'DiskFull',
    });
    expect(await listDeviceFiles(context)).toEqual([]);
  });

  test('removes the photo when its thumbnail fails', async () => {
    const { convertImage } = context.imageConverter;
    jest
      .spyOn(context.imageConverter, 'convertImage')
      .mockImplementationOnce(convertImage)
      .mockRejectedValueOnce(new DeviceError('DiskFull', 'ENOSPC'));
    await expect(importTestFile({ name: 'site.jpg', bytes: await buildImage().jpeg().toBuffer() })).rejects.toThrow(
      'ENOSPC',
    );
    expect(await listDeviceFiles(context)).toEqual([]);
  });

  test('removes the converted photo when it cannot be moved', async () => {
    jest.spyOn(context.fileStorage, 'moveFile').mockRejectedValueOnce(new DeviceError('DiskFull', 'ENOSPC'));
    await expect(importTestFile({ name: 'site.jpg', bytes: await buildImage().jpeg().toBuffer() })).rejects.toThrow(
      'ENOSPC',
    );
    expect(await listDeviceFiles(context)).toEqual([]);
  });
});

describe('a logo', () => {
  test('stays a transparent PNG', async () => {
    const bytes = await buildImage({ background: '#00000000' }).png().toBuffer();
    const { filePath, mime } = await importTestFile({ name: 'logo.png', bytes }, importLogo);
    const { isOpaque } = await sharp(await readStoredBytes(context, filePath)).stats();
    expect({ mime, isOpaque }).toEqual({ mime: 'image/png', isOpaque: false });
  });

  test('is scaled down for the PDF header', async () => {
    const bytes = await buildImage({ width: 4000, height: 800 }).png().toBuffer();
    const { filePath } = await importTestFile({ name: 'logo.png', bytes }, importLogo);
    expect(await readMetadata(filePath)).toMatchObject({ width: 1000, height: 200 });
  });

  test('cannot be a PDF', async () => {
    await expect(importTestFile({ name: 'logo.pdf', bytes: buildPdfBytes() }, importLogo)).rejects.toMatchObject({
      userMessage: 'Choose a JPEG, PNG or HEIC image.',
    });
  });
});
