import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** Returns `{ text, pages, bookmarks, info }` as PDF.js reads them. `extractPdf.mjs` defines the fields. */
export function readPdf(bytes) {
  const options = { input: bytes, maxBuffer: 256 * 1024 * 1024 };
  return JSON.parse(execFileSync(process.execPath, [join(__dirname, 'extractPdf.mjs')], options).toString());
}
