import { generateDocumentPdf } from '@/services/pdf/generateDocumentPdf';

import { createImage } from '../../pdf/support/fixtures';
import { createDeviceWithFiles } from '../../pdf/support/printFixture';
import { buildAttachment, buildCompany, buildContent } from '../../support/builders';
import { listCacheFiles } from '../../support/deviceState';

function buildPhoto(id) {
  return buildAttachment({ id, category: 'Image', mime: 'image/jpeg', filePath: `files/${id}.jpg` });
}

test('names the file after the reference and title', async () => {
  const device = await createDeviceWithFiles();
  const content = buildContent({ document: { title: 'Roof: east/west' } });

  const file = await generateDocumentPdf(device, content, buildCompany());

  expect(file.fileName).toBe('DOC-0001-v1 Roof east west.pdf');
  expect(file.path.endsWith(`/${file.fileName}`)).toBe(true);
});

test('reports the size of the written file', async () => {
  const device = await createDeviceWithFiles();

  const file = await generateDocumentPdf(device, buildContent(), buildCompany());

  expect(file.sizeBytes).toBe(await device.fileStorage.getSizeBytes(file.path));
});

test('makes one print call', async () => {
  const device = await createDeviceWithFiles();

  await generateDocumentPdf(device, buildContent(), buildCompany());

  expect(device.htmlPrinter.requests).toHaveLength(1);
});

test('leaves only the result in the cache', async () => {
  const image = await createImage(40, 30);
  const device = await createDeviceWithFiles({ 'files/photo.jpg': image, 'files/logo.jpg': image });
  const content = buildContent({ attachments: [buildPhoto('photo')] });

  const file = await generateDocumentPdf(device, content, buildCompany({ logoPath: 'files/logo.jpg' }));

  expect(await listCacheFiles(device)).toEqual([expect.stringContaining(file.fileName)]);
});

test('omits a missing logo', async () => {
  const device = await createDeviceWithFiles();

  await generateDocumentPdf(device, buildContent(), buildCompany({ logoPath: 'files/missing.png' }));

  expect(device.htmlPrinter.requests[0].html).not.toContain('<img');
});

test.each([
  ['missing', {}],
  ['unreadable', { 'files/photo.jpg': Buffer.from('not an image') }],
])('notes a %s photo in the attachment register', async (_, files) => {
  const device = await createDeviceWithFiles(files);

  await generateDocumentPdf(device, buildContent({ attachments: [buildPhoto('photo')] }), buildCompany());

  expect(device.htmlPrinter.requests[0].html).toContain('Not shown: the image could not be read.');
});

test('reports progress that rises from 0 to 1', async () => {
  const device = await createDeviceWithFiles();
  const content = buildContent({ attachments: [buildPhoto('first'), buildPhoto('second')] });
  const fractions = [];

  await generateDocumentPdf(device, content, buildCompany(), { onProgress: (_, fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([...fractions].sort());
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
});

test.each(['Preparing the document', 'Laying out the pages', 'Numbering the pages', 'Saving the PDF'])(
  'leaves no file when cancelled at "%s"',
  async (stageLabel) => {
    const device = await createDeviceWithFiles();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: (label) => label === stageLabel && controller.abort() };

    await expect(generateDocumentPdf(device, buildContent(), buildCompany(), options)).rejects.toThrow('aborted');

    expect(await listCacheFiles(device)).toEqual([]);
  },
);

test('leaves no partial file when the disk fills', async () => {
  const device = await createDeviceWithFiles();
  const onProgress = (label) => label === 'Saving the PDF' && device.fileStorage.setFreeBytes(100);

  const result = generateDocumentPdf(device, buildContent(), buildCompany(), { onProgress });

  await expect(result).rejects.toMatchObject({ code: 'DiskFull' });
  expect(await listCacheFiles(device)).toEqual([]);
});
