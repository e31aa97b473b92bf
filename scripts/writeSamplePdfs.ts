// Usage: npm run sample-pdf -- DIRECTORY
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { getCompany } from '@/database/company';
import { getDocumentContent } from '@/database/documentContent';
import { REGIONS, type Region } from '@/domain/company';
import type { DocumentType } from '@/domain/documents';
import { formatFileSize } from '@/domain/files';
import { generateDocumentPdf } from '@/services/pdf/generateDocumentPdf';
import { startServices } from '@/services/startServices';

import { closePrintBrowser } from '../dev/printing/chromium';
import { createChromiumHtmlPrinter } from '../dev/printing/chromiumHtmlPrinter';
import { loadSampleData } from '../dev/sampleData/loadSampleData';
import { readSampleFileFromDisk } from '../dev/sampleData/readSampleFileFromDisk';
import { createFakeDeviceServices } from '../test/fakes/createFakeDeviceServices';

/** Each sample uses the paper size and date format of the region that it was written for. */
const REGIONS_BY_TYPE: Record<DocumentType, Region> = { RAMS: 'UK', JSA: 'Other', JHA: 'US', SWMS: 'AU' };

async function writeSamplePdfs(outputDirectory: string): Promise<void> {
  const device = createFakeDeviceServices();
  device.setCurrentTime(new Date());
  await loadSampleData(device, readSampleFileFromDisk);
  const context = await startServices({ ...device, htmlPrinter: createChromiumHtmlPrinter(device.fileStorage) });
  const company = await getCompany(context.database);
  const documents = await context.database
    .selectFrom('documents')
    .select(['id', 'type'])
    .where('status', '!=', 'Superseded')
    .execute();

  await mkdir(outputDirectory, { recursive: true });
  for (const { id, type } of documents) {
    const content = await getDocumentContent(context.database, id);
    const file = await generateDocumentPdf(context, content, {
      ...company,
      ...REGIONS[REGIONS_BY_TYPE[type]].defaults,
    });
    const outputPath = join(outputDirectory, file.fileName);
    await writeFile(outputPath, await device.fileStorage.readBytes(file.path));
    console.log(`${type}: ${outputPath} (${file.pageCount} pages, ${formatFileSize(file.sizeBytes)})`);
  }
}

const [outputDirectory] = process.argv.slice(2);
if (outputDirectory) {
  void writeSamplePdfs(outputDirectory).finally(closePrintBrowser);
} else {
  console.error('Usage: npm run sample-pdf -- DIRECTORY');
  process.exitCode = 1;
}
