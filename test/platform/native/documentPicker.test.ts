import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { fileSaver, pickFiles } from '@/platform/native/documentPicker';

import { createNativeError, resetFileSystemMock } from './nativeTestSupport';

jest.mock('react-native-fs', () => jest.requireActual('./nativeTestSupport').createFileSystemMock());
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { images: 'images', pdf: 'pdf', zip: 'zip' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const PICK_OPTIONS = { filter: 'zip', multiple: false };
const BACKUP_FILE = { path: '/cache/SiteMethod backup.zip', mime: 'application/zip' };

beforeEach(() => resetFileSystemMock(RNFS));

async function pickOneFile(copyResult) {
  pick.mockResolvedValue([{ uri: 'content://downloads/7', name: 'Backup #2.zip', size: 2048 }]);
  keepLocalCopy.mockResolvedValue([copyResult ?? { status: 'success', localUri: 'file:///cache/5f0c/picked' }]);
  const [file] = await pickFiles(PICK_OPTIONS);
  return file;
}

describe('pickFiles', () => {
  it('imports a copy, filtered by every ZIP type of the platform', async () => {
    await pickOneFile();

    const type = { ios: ['zip'], android: ['zip', 'application/x-zip-compressed', 'application/octet-stream'] }[
      Platform.OS
    ];
    expect(pick).toHaveBeenLastCalledWith({ mode: 'import', type, allowMultiSelection: false });
  });

  it('returns the name and size of the file', async () => {
    expect(await pickOneFile()).toMatchObject({ name: 'Backup #2.zip', sizeBytes: 2048 });
  });

  it('returns no files when the user cancels', async () => {
    pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await pickFiles(PICK_OPTIONS)).toEqual([]);
  });

  it('rejects when the picker fails', async () => {
    pick.mockRejectedValue(createNativeError('ASYNC_OP_IN_PROGRESS'));

    await expect(pickFiles(PICK_OPTIONS)).rejects.toMatchObject({ code: 'ASYNC_OP_IN_PROGRESS' });
  });
});

describe('copyTo', () => {
  it('moves the local copy to targetPath', async () => {
    const file = await pickOneFile();

    await file.copyTo('/cache/target');

    expect(RNFS.moveFile).toHaveBeenCalledWith('/cache/5f0c/picked', '/cache/target');
  });

  it('removes the directory of the local copy when the move fails', async () => {
    const file = await pickOneFile();
    RNFS.exists.mockImplementation(async (path) => path === '/cache/5f0c');
    RNFS.moveFile.mockRejectedValue(createNativeError('ENOENT'));

    await expect(file.copyTo('/cache/target')).rejects.toThrow('ENOENT');

    expect(RNFS.unlink).toHaveBeenCalledWith('/cache/5f0c');
  });

  it('rejects when keepLocalCopy resolves with an error status', async () => {
    const file = await pickOneFile({ status: 'error', copyError: 'No data was copied to the destination file' });

    await expect(file.copyTo('/cache/target')).rejects.toMatchObject({
      userMessage: expect.stringContaining('could not be read'),
    });
  });

  it('reports ENOSPC in the error status as DiskFull', async () => {
    const file = await pickOneFile({ status: 'error', copyError: 'write failed: ENOSPC (No space left on device)' });

    await expect(file.copyTo('/cache/target')).rejects.toMatchObject({ code: 'DiskFull' });
  });
});

describe('saveFile', () => {
  it('saves a copy under the name of the file', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://downloads/8', name: 'SiteMethod backup.zip', error: null }]);

    expect(await fileSaver.saveFile(BACKUP_FILE)).toBe('saved');
    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: ['file:///cache/SiteMethod%20backup.zip'],
      fileName: 'SiteMethod backup.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  it('reports that the user cancelled', async () => {
    saveDocuments.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await fileSaver.saveFile(BACKUP_FILE)).toBe('cancelled');
  });

  it('rejects when the result has an error field', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://downloads/8', name: null, error: 'No output stream found' }]);

    await expect(fileSaver.saveFile(BACKUP_FILE)).rejects.toThrow('No output stream found');
  });
});
