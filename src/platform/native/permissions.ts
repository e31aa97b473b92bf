import { Platform } from 'react-native';
import { check, openSettings, type Permission, PERMISSIONS, request } from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from '../input';

/** Android takes photos through the camera app and has no speech permission, so it needs only the microphone. */
const NATIVE_PERMISSIONS: Partial<Record<PermissionName, Permission>> =
  Platform.OS === 'android'
    ? { microphone: PERMISSIONS.ANDROID.RECORD_AUDIO }
    : {
        camera: PERMISSIONS.IOS.CAMERA,
        microphone: PERMISSIONS.IOS.MICROPHONE,
        speechRecognition: PERMISSIONS.IOS.SPEECH_RECOGNITION,
      };

/** The library's `denied` means that the system will still ask, and its `unavailable` includes device restrictions. */
const STATUSES = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
} as const;

async function getStatus(name: PermissionName, queryPermission: typeof check): Promise<PermissionStatus> {
  const permission = NATIVE_PERMISSIONS[name];
  return permission ? STATUSES[await queryPermission(permission)] : 'granted';
}

export const permissions: Permissions = {
  checkPermission: (name) => getStatus(name, check),
  requestPermission: (name) => getStatus(name, request),
  openSettings: () => openSettings('application'),
};
