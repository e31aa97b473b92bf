import { DeviceError } from '@/domain/errors';
import type { DeviceServices } from '@/platform/DeviceServices';
import type { PermissionName } from '@/platform/input';
import type { PickedFile } from '@/platform/media';
import type { FileStorage, SqlConnection } from '@/platform/storage';

import { hasFault, type Fault } from './faults';

const MAX_DELAY_MS = 10_000;
const POLL_INTERVAL_MS = 50;
const FUTURE_SCHEMA_VERSION = 999;

/** Resolves when `fault` is switched off, or after `MAX_DELAY_MS`. */
async function delayDuringFault(fault: Fault): Promise<void> {
  const deadline = Date.now() + MAX_DELAY_MS;
  while (hasFault(fault) && Date.now() < deadline) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

function addSqlFaults(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    async execute(sql, parameters) {
      await delayDuringFault('slowSql');
      if (hasFault('diskFull') && /^\s*(insert|update|delete)/i.test(sql)) throw new Error('database or disk is full');
      if (hasFault('readFailure') && /^\s*select/i.test(sql)) throw new Error('disk I/O error');
      if (hasFault('newerDatabase') && sql === 'PRAGMA user_version') {
        return { rows: [{ user_version: FUTURE_SCHEMA_VERSION }], rowsAffected: 0 };
      }
      return connection.execute(sql, parameters);
    },
  };
}

function addWriteFaults<Parameters extends string[]>(write: (...parameters: Parameters) => Promise<void>) {
  return async (...parameters: Parameters) => {
    await delayDuringFault('slowFiles');
    if (hasFault('diskFull')) throw new DeviceError('DiskFull', 'fault=diskFull');
    await write(...parameters);
  };
}

function isMissing(path: string): boolean {
  return hasFault('missingPdfs') && /\/files\/[^/]+\.pdf$/.test(path);
}

function addFileFaults(fileStorage: FileStorage): FileStorage {
  return {
    ...fileStorage,
    appendBase64: addWriteFaults(fileStorage.appendBase64),
    copyFile: addWriteFaults(fileStorage.copyFile),
    exists: async (path) => !isMissing(path) && fileStorage.exists(path),
    listDirectory: async (path) =>
      (await fileStorage.listDirectory(path)).filter(({ name }) => !isMissing(`${path}/${name}`)),
    getFreeBytes: async () => (hasFault('diskFull') ? 0 : fileStorage.getFreeBytes()),
  };
}

function addCopyFaults(files: PickedFile[]): PickedFile[] {
  return files.map((file) => ({ ...file, copyTo: addWriteFaults(file.copyTo) }));
}

function isBlocked(name: PermissionName): boolean {
  return hasFault(name === 'camera' ? 'cameraDenied' : 'microphoneDenied');
}

/** Makes the loading, refusal and failure states of the screens reachable through the `fault` query parameter. */
export function addFaults(services: DeviceServices): DeviceServices {
  const { dictation, filePicker, fileViewer, htmlPrinter, permissions } = services;
  return {
    ...services,
    async openSqlConnection() {
      if (hasFault('startupFailure')) throw new Error('unable to open database file');
      return addSqlFaults(await services.openSqlConnection());
    },
    // Screens read the clock while they render.
    getCurrentTime() {
      if (hasFault('renderFailure')) throw new Error('fault=renderFailure');
      return services.getCurrentTime();
    },
    fileStorage: addFileFaults(services.fileStorage),
    htmlPrinter: {
      ...htmlPrinter,
      async printToFile(request) {
        await delayDuringFault('slowPrinting');
        if (hasFault('printFailure')) throw new Error('fault=printFailure');
        return htmlPrinter.printToFile(request);
      },
    },
    filePicker: {
      pickFiles: async (options) => addCopyFaults(await filePicker.pickFiles(options)),
      pickPhotos: async (options) => addCopyFaults(await filePicker.pickPhotos(options)),
      async takePhoto() {
        if (isBlocked('camera')) throw new DeviceError('PermissionDenied', 'fault=cameraDenied');
        return addCopyFaults(await filePicker.takePhoto());
      },
    },
    fileViewer: {
      async openFile(file) {
        if (hasFault('noViewer')) throw new DeviceError('NoViewer', 'fault=noViewer');
        await fileViewer.openFile(file);
      },
    },
    permissions: {
      ...permissions,
      checkPermission: async (name) => (isBlocked(name) ? 'blocked' : permissions.checkPermission(name)),
      requestPermission: async (name) => (isBlocked(name) ? 'blocked' : permissions.requestPermission(name)),
    },
    dictation: {
      ...dictation,
      isAvailableOnDevice: async () => !hasFault('dictationUnavailable') && dictation.isAvailableOnDevice(),
    },
  };
}
