import { Platform } from 'react-native';

const FILE_SYSTEM_METHOD_NAMES = [
  ...['appendFile', 'copyFile', 'exists', 'getFSInfo', 'hash', 'mkdir', 'moveFile'],
  ...['read', 'readDir', 'readFile', 'readFileAssets', 'stat', 'unlink'],
];

/** Defines tests for one platform. The other platform's Jest project defines none, so nothing is reported as skipped. */
export function describePlatform(platform, defineTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}

/**
 * The part of react-native-fs that the adapters use.
 *
 * @public Mock factories reach it through `jest.requireActual`, which knip does not follow.
 */
export function createFileSystemMock() {
  return {
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/cache',
    MainBundlePath: '/SiteMethod.app',
    ...Object.fromEntries(FILE_SYSTEM_METHOD_NAMES.map((name) => [name, jest.fn()])),
  };
}

/** Leaves `fileSystem` with no existing path and 1 GB of free space. */
export function resetFileSystemMock(fileSystem) {
  for (const name of FILE_SYSTEM_METHOD_NAMES) fileSystem[name].mockReset();
  fileSystem.exists.mockResolvedValue(false);
  fileSystem.getFSInfo.mockResolvedValue({ freeSpace: 1024 ** 3 });
}

/** The rejection value of a native module's promise. */
export function createNativeError(code, message = code) {
  return Object.assign(new Error(message), { code });
}
