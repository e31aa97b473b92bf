import { generateDocumentPdf } from '@/services/pdf/generateDocumentPdf';

import { createHtmlPrinter } from '../../../dev/standIns/htmlPrinter';
import { createFakeDeviceServices } from '../../fakes/createFakeDeviceServices';

/** `files` maps paths relative to the data directory to their bytes. */
export async function createDeviceWithFiles(files = {}) {
  const device = createFakeDeviceServices();
  const { fileStorage } = device;
  await fileStorage.createDirectory(`${fileStorage.dataDirectory}/files`);
  for (const [path, bytes] of Object.entries(files))
    await fileStorage.createFile(`${fileStorage.dataDirectory}/${path}`, bytes);
  return device;
}

/** Returns the bytes of the fixture's PDF, printed by `renderPdf` with the settings of `engine`. */
export async function printFixture({ content, company, files }, renderPdf, engine) {
  const device = await createDeviceWithFiles(files);
  device.htmlPrinter = createHtmlPrinter(device.fileStorage, renderPdf, engine);
  const { path } = await generateDocumentPdf(device, content, company);
  return device.fileStorage.readBytes(path);
}
