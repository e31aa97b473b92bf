import { type ImagePickerResponse, launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { DeviceError } from '@/domain/errors';

import type { FilePicker, PickedFile } from '../media';
import { fileStorage } from './fileStorage';
import { toFilePath } from './fileUri';
import { permissions } from './permissions';

function toPickedFiles({ assets = [], errorCode, errorMessage }: ImagePickerResponse): PickedFile[] {
  if (errorCode) {
    const message = `Image picker failed with errorCode=${errorCode}, errorMessage=${errorMessage}`;
    if (errorCode === 'permission') throw new DeviceError('PermissionDenied', message);
    if (errorCode === 'camera_unavailable') throw new DeviceError('CameraUnavailable', message);
    throw new Error(message);
  }
  return assets.map(({ uri, fileSize }) => ({
    // The picker's `fileName` is usually a generated identifier, which is no use as a title.
    name: null,
    sizeBytes: fileSize ?? null,
    async copyTo(targetPath) {
      if (!uri) throw new DeviceError('UnreadableImage', 'Image picker returned an asset without a uri');
      await fileStorage.moveFile(toFilePath(uri), targetPath);
    },
  }));
}

export const pickPhotos: FilePicker['pickPhotos'] = async ({ multiple }) => {
  // A `selectionLimit` of 0 means no limit.
  const selectionLimit = multiple ? 0 : 1;
  return toPickedFiles(
    await launchImageLibrary({ mediaType: 'photo', selectionLimit, assetRepresentationMode: 'compatible' }),
  );
};

export const takePhoto: FilePicker['takePhoto'] = async () => {
  // On iOS `launchCamera` does not check the permission.
  const status = await permissions.requestPermission('camera');
  if (status !== 'granted') throw new DeviceError('PermissionDenied', `Camera permission has status=${status}`);
  return toPickedFiles(await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }));
};
