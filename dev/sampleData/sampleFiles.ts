import type { StoredFile } from '@/domain/files';
import type { PickedFile } from '@/platform/media';
import type { ServiceContext } from '@/services/context';
import { appendFileBytes } from '@/services/files/fileBytes';
import { importFile, importLogo } from '@/services/files/importFile';

/** Returns the bytes of a file in `dev/sampleData/files/`. */
export type SampleFileReader = (fileName: string) => Promise<Uint8Array>;

export type SampleFiles = Record<'logo' | 'card' | 'record' | 'roof', StoredFile>;

export async function importSampleFiles(
  context: ServiceContext,
  readSampleFile: SampleFileReader,
): Promise<SampleFiles> {
  const pickFile = (name: string): PickedFile => ({
    name,
    sizeBytes: null,
    copyTo: async (targetPath) => appendFileBytes(context.fileStorage, targetPath, await readSampleFile(name)),
  });
  return {
    logo: await importLogo(context, pickFile('logo.png')),
    card: await importFile(context, pickFile('card.jpg')),
    record: await importFile(context, pickFile('record.pdf')),
    roof: await importFile(context, pickFile('roof.jpg')),
  };
}
