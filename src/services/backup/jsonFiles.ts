import type { FileStorage } from '@/platform/storage';

// A backup's JSON is ASCII, so the engine's native btoa and atob convert it without a per-byte JavaScript loop.

function escapeCodeUnit(codeUnit: string): string {
  return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Creates `path`, and returns its size in bytes. */
export async function writeJsonFile(fileStorage: FileStorage, path: string, json: string): Promise<number> {
  const asciiJson = json.replace(/[\u0080-\uffff]/g, escapeCodeUnit);
  await fileStorage.appendBase64(path, btoa(asciiJson));
  return asciiJson.length;
}

export async function readJsonFile(fileStorage: FileStorage, path: string, sizeBytes: number): Promise<string> {
  return atob(await fileStorage.readBase64(path, 0, sizeBytes));
}
