import { degrees, PDFDocument } from '@cantoo/pdf-lib';

import { generateDocumentPdf } from '@/services/pdf/generateDocumentPdf';
import { MAX_APPENDED_SIZE_BYTES, mergePdfFiles } from '@/services/pdf/mergePdfFiles';

import { createImage } from '../../pdf/support/fixtures';
import { createDeviceWithFiles } from '../../pdf/support/printFixture';
import { readPdf } from '../../pdf/support/readPdf';
import { buildCompany, buildContent } from '../../support/builders';

async function createPdf({
  text = 'Data sheet',
  size = [595, 842],
  rotation = 0,
  fieldValue,
  encryption,
  paddingBytes,
} = {}) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage(size);
  page.drawText(text, { x: 50, y: 400 });
  page.setRotation(degrees(rotation));
  if (fieldValue) {
    const field = pdf.getForm().createTextField('inspector');
    field.setText(fieldValue);
    field.addToPage(page);
  }
  if (paddingBytes)
    page.node.addContentStream(pdf.context.register(pdf.context.stream(Buffer.alloc(paddingBytes, ' '))));
  if (encryption) pdf.encrypt(encryption);
  return pdf.save();
}

/** A file without `bytes` is missing from the disk. */
async function mergeFiles(files, { includeDocument = false, options } = {}) {
  const device = await createDeviceWithFiles();
  const { fileStorage } = device;
  const inputs = [];
  for (const [index, { bytes, mime = 'application/pdf', title = `File ${index + 1}` }] of files.entries()) {
    inputs.push({ path: `${fileStorage.dataDirectory}/files/${index}`, mime, title });
    if (bytes) await fileStorage.createFile(inputs[index].path, bytes);
  }
  const documentFile = includeDocument ? await generateDocumentPdf(device, buildContent(), buildCompany()) : null;
  const request = { documentPath: documentFile?.path ?? null, inputs, title: 'Package', paperSize: 'A4' };
  const { file, skippedInputs } = await mergePdfFiles(device, request, options);
  return {
    file,
    documentFile,
    skipped: skippedInputs.map(({ input, reason }) => [input.title, reason]),
    bytes: file && (await fileStorage.readBytes(file.path)),
    cachedPaths: await fileStorage.listFilePaths(fileStorage.cacheDirectory),
  };
}

test('bookmarks each file after the bookmarks of the document', async () => {
  const files = [
    { bytes: await createPdf(), title: 'Karta bezpieczeństwa' },
    { bytes: await createImage(40, 30), mime: 'image/jpeg', title: '安全卡' },
  ];

  const { bytes, documentFile } = await mergeFiles(files, { includeDocument: true });

  expect(readPdf(bytes).bookmarks.slice(-3)).toEqual([
    { title: 'Communication record', pageNumber: documentFile.pageCount },
    { title: 'Karta bezpieczeństwa', pageNumber: documentFile.pageCount + 1 },
    { title: '安全卡', pageNumber: documentFile.pageCount + 2 },
  ]);
});

test.each([
  ['rotated', { rotation: 90 }],
  ['landscape', { size: [842, 595] }],
  ['filled-in form', { fieldValue: 'Dana Okafor' }],
])('keeps a %s page intact', async (_, pageOptions) => {
  const sourceBytes = await createPdf(pageOptions);

  const { bytes } = await mergeFiles([{ bytes: sourceBytes }], { includeDocument: true });

  expect(readPdf(bytes).pages.at(-1)).toEqual(readPdf(sourceBytes).pages[0]);
});

test('keeps the values of two copies of one form apart', async () => {
  const files = [{ bytes: await createPdf({ fieldValue: 'Dana' }) }, { bytes: await createPdf({ fieldValue: 'Lee' }) }];

  const { bytes } = await mergeFiles(files);

  const fields = (await PDFDocument.load(bytes)).getForm().getFields();
  expect(fields.map((field) => [field.getName(), field.getText()])).toEqual([
    ['Page 1.inspector', 'Dana'],
    ['Page 2.inspector', 'Lee'],
  ]);
});

// Apple's PDF writer stores every stream this way.
test('keeps a stream whose length is an indirect object intact', async () => {
  const operators = 'BT /F 12 Tf 50 400 Td (Steam beam team) Tj ET';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R >>',
    `<< /Length 5 0 R >>\nstream\r\n${operators}\r\nendstream`,
    operators.length,
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');

  const { bytes } = await mergeFiles([{ bytes: Buffer.from(`%PDF-1.3\n${body}trailer\n<< /Root 1 0 R >>\n%%EOF`) }]);

  expect(Buffer.from(bytes).toString('latin1')).toContain(`stream\n${operators}\nendstream`);
});

test('turns the page to match an image', async () => {
  const files = [
    { bytes: await createImage(400, 300, 'png'), mime: 'image/png' },
    { bytes: await createImage(300, 400), mime: 'image/jpeg' },
  ];

  const { bytes } = await mergeFiles(files);

  expect(readPdf(bytes).pages).toMatchObject([
    { width: 842, height: 595, images: [{ width: 400, height: 300 }] },
    { width: 595, height: 842, images: [{ width: 300, height: 400 }] },
  ]);
});

test('appends a PDF that has only an owner password', async () => {
  const { bytes } = await mergeFiles([{ bytes: await createPdf({ encryption: { ownerPassword: 'owner' } }) }]);

  expect(readPdf(bytes).text).toBe('Data sheet');
});

test.each([
  ['a ZIP file', 'zip', async () => ({ bytes: Buffer.from('PK'), mime: 'application/zip' })],
  [
    'a PDF with a user password',
    'password',
    async () => ({ bytes: await createPdf({ encryption: { userPassword: 'user' } }) }),
  ],
  [
    'an encrypted PDF that is too slow to decrypt',
    'password',
    async () => ({ bytes: await createPdf({ encryption: { ownerPassword: 'owner' }, paddingBytes: 1024 * 1024 }) }),
  ],
  ['a truncated PDF', 'damaged', async () => ({ bytes: (await createPdf()).subarray(0, -100) })],
  [
    'a PDF with no page tree',
    'damaged',
    async () => ({ bytes: Buffer.from('%PDF-1.4\n1 0 obj\n<< >>\nendobj\n%%EOF') }),
  ],
  ['an unreadable image', 'damaged', async () => ({ bytes: Buffer.from('not an image'), mime: 'image/png' })],
  ['a missing file', 'damaged', async () => ({})],
  ['a PDF above the size cap', 'tooLarge', async () => ({ bytes: new Uint8Array(MAX_APPENDED_SIZE_BYTES + 1) })],
])('reports %s as %s and appends the next file', async (_, expectedReason, createFile) => {
  const { file, skipped } = await mergeFiles([await createFile(), { bytes: await createPdf() }]);

  expect(skipped).toEqual([['File 1', expectedReason]]);
  expect(file.pageCount).toBe(1);
});

test('applies the size cap to the total', async () => {
  const files = [{ bytes: await createPdf() }, { bytes: new Uint8Array(MAX_APPENDED_SIZE_BYTES) }];

  expect((await mergeFiles(files)).skipped).toEqual([['File 2', 'tooLarge']]);
});

test('returns no file when nothing could be appended', async () => {
  expect((await mergeFiles([{}])).file).toBeNull();
});

test('leaves only the result in the cache', async () => {
  const { cachedPaths } = await mergeFiles([{ bytes: await createImage(40, 30), mime: 'image/jpeg' }]);

  expect(cachedPaths).toEqual([expect.stringMatching(/\/Package\.pdf$/)]);
});

test('stops before the next file when cancelled', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn((label) => label === 'Adding file 1 of 2' && controller.abort());

  await expect(mergeFiles([{}, {}], { options: { signal: controller.signal, onProgress } })).rejects.toThrow('aborted');

  expect(onProgress).toHaveBeenLastCalledWith('Adding file 1 of 2', 0);
});
