import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The `SampleFileReader` for scripts and tests. */
export function readSampleFileFromDisk(fileName: string): Promise<Uint8Array> {
  return readFile(join(__dirname, 'files', fileName));
}
