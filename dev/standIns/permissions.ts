import type { PermissionName, Permissions, PermissionStatus } from '@/platform/input';

interface ScriptedPermissions extends Permissions {
  /** The names that were requested, in order. */
  readonly requestedNames: PermissionName[];
  getSettingsOpenCount(): number;
  /** Changes the stored status, as the phone's settings do. */
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** Sets the result of the system dialog. The default is `'granted'`. */
  setAnswer(name: PermissionName, answer: PermissionStatus): void;
  /** On Android, a check never reports `'blocked'` and `speechRecognition` needs no permission. */
  setPlatform(platform: 'ios' | 'android'): void;
}

/** Starts as a fresh install on iOS: every permission is requestable. */
export function createScriptedPermissions(): ScriptedPermissions {
  const statuses = new Map<PermissionName, PermissionStatus>();
  const answers = new Map<PermissionName, PermissionStatus>();
  const requestedNames: PermissionName[] = [];
  let settingsOpenCount = 0;
  let isAndroid = false;

  function getStatus(name: PermissionName): PermissionStatus {
    return isAndroid && name === 'speechRecognition' ? 'granted' : (statuses.get(name) ?? 'requestable');
  }

  return {
    requestedNames,
    getSettingsOpenCount: () => settingsOpenCount,
    setStatus: (name, status) => void statuses.set(name, status),
    setAnswer: (name, answer) => void answers.set(name, answer),
    setPlatform(platform) {
      isAndroid = platform === 'android';
    },
    checkPermission: async (name) => (isAndroid && getStatus(name) === 'blocked' ? 'requestable' : getStatus(name)),
    async requestPermission(name) {
      requestedNames.push(name);
      if (getStatus(name) === 'requestable') statuses.set(name, answers.get(name) ?? 'granted');
      return getStatus(name);
    },
    async openSettings() {
      settingsOpenCount += 1;
    },
  };
}
