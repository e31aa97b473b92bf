import type { FilePicker, FileSaver, FileViewer, LocalFile, PickedFile, ShareSheet } from '@/platform/media';

import { assertShareable } from '../standIns/callChecks';
import { getBaseName } from '../standIns/FileBackend';
import type { StandInFileStorage } from '../standIns/fileStorage';

const ACCEPTED_TYPES = { attachment: '', image: 'image/*', zip: '.zip' };
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function selectFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** The camera and the photo library are the browser's file chooser too. */
export function createFileInputPicker(fileStorage: StandInFileStorage): FilePicker {
  async function pickMatchingFiles(accept: string, multiple: boolean): Promise<PickedFile[]> {
    return (await selectFiles({ accept, multiple })).map((file) => ({
      name: file.name,
      sizeBytes: file.size,
      copyTo: async (targetPath) => fileStorage.createFile(targetPath, new Uint8Array(await file.arrayBuffer())),
    }));
  }
  return {
    pickFiles: ({ filter, multiple }) => pickMatchingFiles(ACCEPTED_TYPES[filter], multiple),
    pickPhotos: ({ multiple }) => pickMatchingFiles(ACCEPTED_TYPES.image, multiple),
    takePhoto: () => pickMatchingFiles(ACCEPTED_TYPES.image, false),
  };
}

/** Saving, viewing and sharing each download the file. */
export function createDownloader(fileStorage: StandInFileStorage): FileSaver & FileViewer & ShareSheet {
  async function downloadFile({ path, mime }: LocalFile): Promise<void> {
    const href = URL.createObjectURL(new Blob([await fileStorage.readBytes(path)], { type: mime }));
    Object.assign(document.createElement('a'), { href, download: getBaseName(path) }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
  }
  return {
    openFile: downloadFile,
    async saveFile(file) {
      await downloadFile(file);
      return 'saved';
    },
    async shareFiles(files) {
      assertShareable(fileStorage, files);
      for (const file of files) await downloadFile(file);
    },
  };
}
