import { viewDocument } from '@react-native-documents/viewer';

import { fileViewer } from '@/platform/native/fileViewer';

import { createNativeError } from './nativeTestSupport';

jest.mock('react-native-fs', () => jest.requireActual('./nativeTestSupport').createFileSystemMock());
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  viewDocument: jest.fn(),
}));

const FILE = { path: '/cache/Roof repair.pdf', mime: 'application/pdf', title: 'Roof repair' };

it('opens an encoded file URI with its MIME type and title', async () => {
  await fileViewer.openFile(FILE);

  expect(viewDocument).toHaveBeenLastCalledWith({
    uri: 'file:///cache/Roof%20repair.pdf',
    mimeType: 'application/pdf',
    headerTitle: 'Roof repair',
  });
});

it('rejects with NoViewer when no app handles the type', async () => {
  viewDocument.mockRejectedValueOnce(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));

  await expect(fileViewer.openFile(FILE)).rejects.toMatchObject({ code: 'NoViewer' });
});

it('rethrows any other failure', async () => {
  viewDocument.mockRejectedValueOnce(createNativeError('NULL_PRESENTER'));

  await expect(fileViewer.openFile(FILE)).rejects.toMatchObject({ code: 'NULL_PRESENTER' });
});
