import { encodeBase64 } from '@/domain/base64';
import { AppError } from '@/domain/errors';
import { PRINT_FONT_FILE_NAMES, type FontSource, type PrintRequest } from '@/platform/printing';

import { PRINT_PATH } from '../printing/printProtocol';

export async function printOnServer(request: PrintRequest): Promise<Uint8Array> {
  const response = await fetch(PRINT_PATH, { method: 'POST', body: JSON.stringify(request) });
  if (!response.ok) throw new AppError(`POST ${PRINT_PATH} returned status=${response.status}`, await response.text());
  return new Uint8Array(await response.arrayBuffer());
}

export const servedFontSource: FontSource = {
  async readBase64(weight) {
    const response = await fetch(new URL(`../../assets/fonts/${PRINT_FONT_FILE_NAMES[weight]}`, import.meta.url));
    return encodeBase64(new Uint8Array(await response.arrayBuffer()));
  },
};
