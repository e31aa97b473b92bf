import { basename } from 'node:path';

import { unzipSync } from 'fflate';

import { buildSharePackage } from '@/services/share/buildSharePackage';

import { createImage } from '../../pdf/support/fixtures';
import { readPdf } from '../../pdf/support/readPdf';
import { buildDocument } from '../../support/builders';
import { createDraft, insertAttachment, startTestServices } from '../../support/services';
import { createPdfBytes } from '../../support/sharing';

const ZIP_FILE = { title: 'Drawings', mime: 'application/zip', bytes: Buffer.from('PK') };

async function arrangeRequest(format, attachmentOverrides, { includePdf = true } = {}) {
  const context = await startTestServices();
  const documentId = await createDraft(context);
  const files = [];
  for (const overrides of attachmentOverrides) files.push(await insertAttachment(context, documentId, overrides));
  const pdfPath = includePdf
    ? await context.fileStorage.createTemporaryFile('pdf', await createPdfBytes('Cover'))
    : null;
  return { context, request: { document: buildDocument(), pdfPath, files, format, paperSize: 'A4' } };
}

function getNames({ files }) {
  return files.map(({ path }) => basename(path));
}

function listCachedPaths({ fileStorage }) {
  return fileStorage.listFilePaths(fileStorage.cacheDirectory);
}

describe('separate files', () => {
  test('puts the document PDF first', async () => {
    const { context, request } = await arrangeRequest('files', [{ title: 'Primer' }]);
    expect(getNames(await buildSharePackage(context, request))).toEqual(['DOC-0001-v1 Roof repair.pdf', 'Primer.pdf']);
  });

  test('numbers an attachment that has the name of the document PDF', async () => {
    const { context, request } = await arrangeRequest('files', [{ title: 'doc-0001-v1 roof repair' }]);
    expect(getNames(await buildSharePackage(context, request))[1]).toBe('doc-0001-v1 roof repair (2).pdf');
  });

  test('leaves nothing behind when cancelled', async () => {
    const { context, request } = await arrangeRequest('files', [{}, {}], { includePdf: false });
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(buildSharePackage(context, request, options)).rejects.toThrow('aborted');

    expect(await listCachedPaths(context)).toEqual([]);
  });
});

describe('one ZIP', () => {
  test('holds every file under a distinct name', async () => {
    const { context, request } = await arrangeRequest('zip', [{ title: 'SCAN' }, { title: 'Scan' }, { title: 'José' }]);

    const { files } = await buildSharePackage(context, request);

    const entries = unzipSync(await context.fileStorage.readBytes(files[0].path));
    expect(Object.keys(entries).sort()).toEqual([
      'DOC-0001-v1 Roof repair.pdf',
      'José.pdf',
      'SCAN.pdf',
      'Scan (2).pdf',
    ]);
  });

  test('keeps only the archive in the cache', async () => {
    const { context, request } = await arrangeRequest('zip', [{}], { includePdf: false });

    await buildSharePackage(context, request);

    expect((await listCachedPaths(context)).map((path) => basename(path))).toEqual(['DOC-0001-v1 Roof repair.zip']);
  });

  test('rejects an archive that lacks an entry', async () => {
    const { context, request } = await arrangeRequest('zip', [{ title: 'Primer' }]);
    const { createArchive } = context.zipArchiver;
    jest.spyOn(context.zipArchiver, 'createArchive').mockImplementation(async (directory, archivePath) => {
      const partialDirectory = `${context.fileStorage.cacheDirectory}/partial`;
      await context.fileStorage.createDirectory(partialDirectory);
      await context.fileStorage.copyFile(`${directory}/Primer.pdf`, `${partialDirectory}/Primer.pdf`);
      await createArchive(partialDirectory, archivePath);
    });

    await expect(buildSharePackage(context, request)).rejects.toThrow('entryCount=1');
  });
});

describe('one PDF', () => {
  test('appends PDFs and images after the document', async () => {
    const { context, request } = await arrangeRequest('pdf', [
      { bytes: await createPdfBytes('Data sheet') },
      { mime: 'image/jpeg', bytes: await createImage(300, 200) },
    ]);

    const { files } = await buildSharePackage(context, request);

    const { pages } = readPdf(await context.fileStorage.readBytes(files[0].path));
    expect(pages).toMatchObject([
      { text: expect.stringContaining('Cover') },
      { text: expect.stringContaining('Data sheet') },
      { images: [{ width: 300, height: 200 }] },
    ]);
  });

  test('sends a file that cannot be appended alongside', async () => {
    const { context, request } = await arrangeRequest('pdf', [ZIP_FILE]);
    expect(getNames(await buildSharePackage(context, request))).toEqual([
      'DOC-0001-v1 Package - Roof repair.pdf',
      'Drawings.zip',
    ]);
  });

  test('reports why each file was not appended', async () => {
    const { context, request } = await arrangeRequest('pdf', [
      ZIP_FILE,
      { title: 'Torn', bytes: Buffer.from('%PDF-') },
    ]);
    expect((await buildSharePackage(context, request)).unappendedFiles).toEqual([
      { title: 'Drawings', reason: 'zip' },
      { title: 'Torn', reason: 'damaged' },
    ]);
  });

  test('sends no empty PDF when nothing can be appended', async () => {
    const { context, request } = await arrangeRequest('pdf', [ZIP_FILE], { includePdf: false });
    expect(getNames(await buildSharePackage(context, request))).toEqual(['Drawings.zip']);
  });
});
