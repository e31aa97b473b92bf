import Share from 'react-native-share';

import { shareSheet } from '@/platform/native/shareSheet';

jest.mock('react-native-fs', () => jest.requireActual('./nativeTestSupport').createFileSystemMock());
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const PDF_FILE = { path: '/cache/Roof repair.pdf', mime: 'application/pdf' };
const IMAGE_FILE = { path: '/cache/card.jpg', mime: 'image/jpeg' };

it('shares one file through url, without failing on cancellation', async () => {
  await shareSheet.shareFiles([PDF_FILE]);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/Roof%20repair.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('shares several files through urls', async () => {
  await shareSheet.shareFiles([PDF_FILE, IMAGE_FILE]);

  expect(Share.open).toHaveBeenLastCalledWith({
    urls: ['file:///cache/Roof%20repair.pdf', 'file:///cache/card.jpg'],
    failOnCancel: false,
  });
});

it('rejects an empty selection, for which iOS never settles', async () => {
  await expect(shareSheet.shareFiles([])).rejects.toThrow('at least one file');
});

it('rejects a file outside the cache directory', async () => {
  const storedFile = { ...PDF_FILE, path: '/documents/data/files/a.pdf' };

  await expect(shareSheet.shareFiles([PDF_FILE, storedFile])).rejects.toThrow('outside cacheDirectory');
});

it('rejects a second call while the sheet is open', async () => {
  const firstCall = shareSheet.shareFiles([PDF_FILE]);
  const secondCall = shareSheet.shareFiles([IMAGE_FILE]);

  await expect(secondCall).rejects.toThrow('while the share sheet is open');
  await firstCall;
});

it('opens again after a failure', async () => {
  Share.open.mockRejectedValueOnce(new Error('activityError'));
  await expect(shareSheet.shareFiles([PDF_FILE])).rejects.toThrow('activityError');

  await expect(shareSheet.shareFiles([PDF_FILE])).resolves.toBeUndefined();
});
