import RNFS from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { pickPhotos, takePhoto } from '@/platform/native/photoPicker';

import { describePlatform, resetFileSystemMock } from './nativeTestSupport';

jest.mock('react-native-fs', () => jest.requireActual('./nativeTestSupport').createFileSystemMock());
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

beforeEach(() => {
  resetFileSystemMock(RNFS);
  launchCamera.mockReset().mockResolvedValue({ didCancel: true });
  launchImageLibrary.mockReset().mockResolvedValue({ didCancel: true });
  request.mockReset().mockResolvedValue('granted');
});

it('opens the library with no selection limit and no option that needs a permission', async () => {
  await pickPhotos({ multiple: true });

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 0,
    assetRepresentationMode: 'compatible',
  });
});

it('returns no files when the user cancels', async () => {
  expect(await pickPhotos({ multiple: false })).toEqual([]);
});

it('moves the temporary file of a photo to targetPath', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///tmp/photo%201.jpg', fileSize: 900 }] });
  const [photo] = await pickPhotos({ multiple: false });

  await photo.copyTo('/cache/target');

  expect(RNFS.moveFile).toHaveBeenCalledWith('/tmp/photo 1.jpg', '/cache/target');
});

it.each([
  ['permission', 'PermissionDenied'],
  ['camera_unavailable', 'CameraUnavailable'],
])('rejects errorCode %s as %s', async (errorCode, expectedCode) => {
  launchCamera.mockResolvedValue({ errorCode });

  await expect(takePhoto()).rejects.toMatchObject({ code: expectedCode });
});

it('rejects any other errorCode with its message', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

  await expect(takePhoto()).rejects.toThrow('Activity error');
});

describePlatform('ios', () => {
  it('does not open the camera when its permission is refused', async () => {
    request.mockResolvedValue('blocked');

    await expect(takePhoto()).rejects.toMatchObject({ code: 'PermissionDenied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });
});

describePlatform('android', () => {
  it('opens the camera without requesting a permission', async () => {
    await takePhoto();

    expect(request).not.toHaveBeenCalled();
    expect(launchCamera).toHaveBeenCalledTimes(1);
  });
});
