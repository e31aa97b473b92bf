/** Leaves room for an extension and a " (2)" suffix within the 255 bytes that file systems allow. */
const MAX_BASE_NAME_BYTES = 120;

const RESERVED_CHARACTERS = /[#?%/\\:*"<>|\s]+/g;

/** Control characters, unpaired surrogates, and the bidirectional controls that can disguise an extension. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cs}\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;

/** Windows reserves these names with any extension, and recipients often use Windows. */
const RESERVED_NAME = /^(con|prn|aux|nul|com\d|lpt\d) *(\.|$)/i;

function getUtf8ByteCount(character: string): number {
  if (character.length > 1) return 4;
  if (character >= '\u0800') return 3;
  return character >= '\u0080' ? 2 : 1;
}

function truncateToByteCount(text: string, maxByteCount: number): string {
  let result = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += getUtf8ByteCount(character);
    if (byteCount > maxByteCount) break;
    result += character;
  }
  return result;
}

/** Returns a readable `baseName.extension` that is valid on both phones and on Windows. `extension` is trusted. */
export function sanitizeFileName(baseName: string, extension: string): string {
  const visibleName = baseName
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .replace(/ +/g, ' ')
    .replace(/^[. ]+/, '');
  const name = truncateToByteCount(visibleName, MAX_BASE_NAME_BYTES).replace(/[. ]+$/, '') || 'File';
  return `${RESERVED_NAME.test(name) ? '_' : ''}${name}.${extension}`;
}
