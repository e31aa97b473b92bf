import RNFS from 'react-native-fs';

import { DeviceError } from '@/domain/errors';

/** `NSFileWriteOutOfSpaceError`, as react-native-fs reports it. */
const IOS_DISK_FULL_CODE = 'ENSCOCOAERRORDOMAIN640';

/** A write that fails with less free space than this is attributed to a full disk. */
const MIN_FREE_BYTES = 5 * 1024 * 1024;

export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

async function isDiskFull(error: unknown): Promise<boolean> {
  if (hasErrorCode(error, IOS_DISK_FULL_CODE) || String(error).includes('ENOSPC')) return true;
  // On iOS, an append or a ZIP operation reports a full disk with the same code as any other failure.
  return (await RNFS.getFSInfo()).freeSpace < MIN_FREE_BYTES;
}

/** Runs `write`, and rejects with `DeviceError('DiskFull')` when it fails for lack of space. */
export async function mapDiskFullError<Result>(write: () => Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    throw (await isDiskFull(error)) ? new DeviceError('DiskFull', String(error), { cause: error }) : error;
  }
}
