import { getFileTitle } from './fileImport';
import { sanitizeFileName } from './fileNames';
import { FILE_EXTENSIONS, type StoredMime } from './files';
import { normalizeSearchText } from './text';

interface TitledFile {
  title: string;
  mime: StoredMime;
}

/** The round trip through upper case folds letters with two lower-case forms, such as the Greek sigma. */
function getComparisonKey(baseName: string): string {
  return normalizeSearchText(baseName.toUpperCase());
}

/** Gives each file a safe `fileName` that differs from every other by more than case, accents or extension. */
export function assignFileNames<File extends TitledFile>(files: readonly File[]): (File & { fileName: string })[] {
  const usedKeys = new Set<string>();
  return files.map((file) => {
    const extension = FILE_EXTENSIONS[file.mime];
    const safeName = sanitizeFileName(getFileTitle(file.title), extension);
    const baseName = safeName.slice(0, -`.${extension}`.length);
    let uniqueName = baseName;
    for (let copyNumber = 2; usedKeys.has(getComparisonKey(uniqueName)); copyNumber++) {
      uniqueName = `${baseName} (${copyNumber})`;
    }
    usedKeys.add(getComparisonKey(uniqueName));
    return { ...file, fileName: `${uniqueName}.${extension}` };
  });
}
