import { openDatabase } from '@/database/openDatabase';

import { DEFAULT_FREE_BYTES } from '../../dev/standIns/fileStorage';

/** These calls fail after writing one byte, as they can on a full disk. */
const PARTIAL_WRITE_METHODS = ['appendBase64', 'copyFile', 'copyTo', 'createArchive', 'extractArchive'];

/**
 * Wraps every SQL, file, archive and image call of `device`. Once armed, the call at `failingIndex` fails. In `'kill'`
 * mode no later call has an effect either, as when the process has ended.
 */
export function instrumentDevice(device, { mode = 'error', failingIndex = Infinity } = {}) {
  const calls = [];
  let isArmed = false;

  async function runCall(method, args, original) {
    if (!isArmed) return original(...args);
    const index = calls.push(method === 'execute' ? args[0].trim().slice(0, 60) : method) - 1;
    if (index < failingIndex || (index > failingIndex && mode === 'error')) return original(...args);

    if (index === failingIndex && PARTIAL_WRITE_METHODS.includes(method)) {
      device.fileStorage.setFreeBytes(1);
      await original(...args).finally(() => device.fileStorage.setFreeBytes(DEFAULT_FREE_BYTES));
    }
    throw new Error(`Injected failure at callIndex=${index}`);
  }

  function wrapMethods(service) {
    const wrapMember = ([name, member]) => [
      name,
      typeof member === 'function' ? (...args) => runCall(name, args, member) : member,
    ];
    return Object.fromEntries(Object.entries(service).map(wrapMember));
  }

  const services = {
    ...device,
    fileStorage: wrapMethods(device.fileStorage),
    zipArchiver: wrapMethods(device.zipArchiver),
    imageConverter: wrapMethods(device.imageConverter),
    fileSaver: wrapMethods(device.fileSaver),
    filePicker: {
      ...device.filePicker,
      pickFiles: async (options) => (await device.filePicker.pickFiles(options)).map(wrapMethods),
    },
    async openSqlConnection() {
      const connection = await runCall('openSqlConnection', [], device.openSqlConnection);
      return { ...wrapMethods({ execute: (...args) => connection.execute(...args) }), close: () => connection.close() };
    },
  };

  /** Runs `operation` with the failure armed, and returns whether it resolved. */
  async function runArmed(operation) {
    isArmed = true;
    const [{ status }] = await Promise.allSettled([operation()]);
    isArmed = false;
    return status === 'fulfilled';
  }

  return { services, calls, runArmed };
}

/** Returns a `ServiceContext` for a database that has already been seeded. */
export async function connectServices(services) {
  return { ...services, database: await openDatabase(await services.openSqlConnection()) };
}
