import type { FilePicker, LocalFile, PickedFile } from '@/platform/media';

import { assertShareable, createOverlapGuard } from '../../dev/standIns/callChecks';
import { getBaseName } from '../../dev/standIns/FileBackend';
import type { StandInFileStorage } from '../../dev/standIns/fileStorage';

interface QueuedFile {
  name: string | null;
  bytes: Uint8Array;
  /** The size that the picker reports. The default is the true size. */
  sizeBytes?: number | null;
}

interface RecordedFile extends LocalFile {
  name: string;
  bytes: Uint8Array;
}

async function recordFile(fileStorage: StandInFileStorage, { path, mime }: LocalFile): Promise<RecordedFile> {
  return { path, mime, name: getBaseName(path), bytes: await fileStorage.readBytes(path) };
}

function createPickedFile(fileStorage: StandInFileStorage, file: QueuedFile): PickedFile {
  const { name, bytes, sizeBytes = bytes.length } = file;
  let isCopied = false;
  return {
    name,
    sizeBytes,
    async copyTo(targetPath) {
      if (isCopied) throw new Error(`copyTo was called twice for name=${name}`);
      isCopied = true;
      await fileStorage.createFile(targetPath, bytes);
    },
  };
}

/** The three methods share one queue. An empty queue means that the user cancels. */
export function createScriptedFilePicker(fileStorage: StandInFileStorage) {
  const results: (QueuedFile[] | Error)[] = [];
  const calls: { method: keyof FilePicker; filter?: string; multiple: boolean }[] = [];

  async function takeResult(call: (typeof calls)[number]): Promise<PickedFile[]> {
    calls.push(call);
    const result = results.shift() ?? [];
    if (!Array.isArray(result)) throw result;
    if (result.length > 1 && !call.multiple) throw new Error(`${call.method} cannot return ${result.length} files`);
    return result.map((file) => createPickedFile(fileStorage, file));
  }

  const picker: FilePicker = {
    pickFiles: (options) => takeResult({ method: 'pickFiles', ...options }),
    pickPhotos: (options) => takeResult({ method: 'pickPhotos', ...options }),
    takePhoto: () => takeResult({ method: 'takePhoto', multiple: false }),
  };
  return {
    ...picker,
    calls,
    queueFiles: (files: QueuedFile[]) => void results.push(files),
    queueError: (error: Error) => void results.push(error),
  };
}

export function createRecordingShareSheet(fileStorage: StandInFileStorage) {
  const runExclusively = createOverlapGuard('ShareSheet');
  const shares: RecordedFile[][] = [];
  return {
    shares,
    shareFiles: (files: LocalFile[]) =>
      runExclusively(async () => {
        assertShareable(fileStorage, files);
        shares.push(await Promise.all(files.map((file) => recordFile(fileStorage, file))));
      }),
  };
}

export function createRecordingFileViewer(fileStorage: StandInFileStorage) {
  const openedFiles: (RecordedFile & { title: string })[] = [];
  return {
    openedFiles,
    async openFile(file: LocalFile & { title: string }) {
      openedFiles.push({ ...(await recordFile(fileStorage, file)), title: file.title });
    },
  };
}

export function createRecordingFileSaver(fileStorage: StandInFileStorage) {
  const savedFiles: RecordedFile[] = [];
  let cancelsNextSave = false;
  return {
    savedFiles,
    cancelNextSave(): void {
      cancelsNextSave = true;
    },
    async saveFile(file: LocalFile): Promise<'saved' | 'cancelled'> {
      const recordedFile = await recordFile(fileStorage, file);
      if (cancelsNextSave) {
        cancelsNextSave = false;
        return 'cancelled';
      }
      savedFiles.push(recordedFile);
      return 'saved';
    },
  };
}
