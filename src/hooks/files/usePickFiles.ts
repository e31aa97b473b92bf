import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';

import { useOverlay } from '@/components/overlay/useOverlay';
import { DeviceError, isDeviceError } from '@/domain/errors';
import type { DeviceServices } from '@/platform/DeviceServices';
import type { PickedFile } from '@/platform/media';

import { useDeviceServices } from '../useDeviceServices';
import { useSaveQueue } from '../useSaveQueue';

interface PickOptions {
  title: string;
  filter: 'attachment' | 'image';
  multiple: boolean;
}

const FILTER_DESCRIPTIONS = {
  attachment: 'PDF, JPEG, PNG, HEIC or ZIP, up to 25 MB',
  image: 'JPEG, PNG or HEIC, up to 25 MB',
};

const PERMISSION_MESSAGE = 'You can allow it in your phone’s settings. For now, choose a file instead.';
const PERMISSION_NOTICES = {
  camera: { title: 'Camera access is off', message: PERMISSION_MESSAGE },
  photos: { title: 'Photo access is off', message: PERMISSION_MESSAGE },
};
const NO_CAMERA_NOTICE = { title: 'No camera available', message: 'Choose a file instead.' };

async function takePhoto({ permissions, filePicker }: DeviceServices): Promise<PickedFile[]> {
  const status = await permissions.requestPermission('camera');
  if (status !== 'granted') throw new DeviceError('PermissionDenied', `Camera permission has status=${status}`);
  return filePicker.takePhoto();
}

/** Returns a function that asks for a source and opens its picker. It resolves with no files when the user cancels. */
export function usePickFiles(): (options: PickOptions) => Promise<PickedFile[]> {
  const deviceServices = useDeviceServices();
  const saveQueue = useSaveQueue();
  const { confirm, selectOption } = useOverlay();
  const { filePicker } = deviceServices;

  return async ({ title, filter, multiple }) => {
    // Android can end the app's process while a picker is open.
    await saveQueue.flush();
    const source = await selectOption({
      title,
      options: [
        { value: 'camera', label: 'Take a photo', icon: Camera },
        { value: 'photos', label: 'Choose from photos', icon: Images },
        { value: 'files', label: 'Choose from files', description: FILTER_DESCRIPTIONS[filter], icon: FolderOpen },
      ],
    });
    if (source === null) return [];
    if (source === 'files') return filePicker.pickFiles({ filter, multiple });

    try {
      return await (source === 'camera' ? takePhoto(deviceServices) : filePicker.pickPhotos({ multiple }));
    } catch (error) {
      const isDenied = isDeviceError(error, 'PermissionDenied');
      if (!isDenied && !isDeviceError(error, 'CameraUnavailable')) throw error;
      // A toast would be hidden behind the system picker.
      const notice = isDenied ? PERMISSION_NOTICES[source] : NO_CAMERA_NOTICE;
      const isAccepted = await confirm({ ...notice, confirmLabel: 'Choose a file' });
      return isAccepted ? filePicker.pickFiles({ filter, multiple }) : [];
    }
  };
}
