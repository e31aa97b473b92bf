export type FileType = 'jpeg' | 'png' | 'heic' | 'pdf' | 'zip' | 'office' | 'unknown';

/** PDF readers accept a header that starts anywhere in the first 1024 bytes. */
export const SIGNATURE_BYTE_COUNT = 1024 + '%PDF-'.length;

const HEIC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx', 'mif1', 'msf1'];

const ZIP_NAME_LENGTH_OFFSET = 26;
const ZIP_NAME_OFFSET = 30;

/** Office Open XML and OpenDocument files are ZIP archives that start with one of these entries. */
const OFFICE_ENTRY_PATTERN = /^(\[Content_Types\]\.xml|mimetype|(_rels|docProps|word|xl|ppt)\/.*\.(xml|rels))$/;

function getFirstZipEntryName(header: string): string {
  const nameLength = header.charCodeAt(ZIP_NAME_LENGTH_OFFSET) + 256 * header.charCodeAt(ZIP_NAME_LENGTH_OFFSET + 1);
  return header.slice(ZIP_NAME_OFFSET, ZIP_NAME_OFFSET + nameLength);
}

/** `headerBytes` is the first `SIGNATURE_BYTE_COUNT` bytes of a file, or all of a shorter one. */
export function detectFileType(headerBytes: Uint8Array): FileType {
  const header = String.fromCharCode(...headerBytes);
  if (header.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (header.startsWith('\x89PNG\r\n\x1a\n')) return 'png';
  if (header.startsWith('ftyp', 4) && HEIC_BRANDS.includes(header.slice(8, 12))) return 'heic';
  if (header.startsWith('PK\x03\x04'))
    return OFFICE_ENTRY_PATTERN.test(getFirstZipEntryName(header)) ? 'office' : 'zip';
  if (header.startsWith('\xd0\xcf\x11\xe0') || header.startsWith('{\\rtf')) return 'office';
  // Last, because an archive that stores a PDF uncompressed also contains this marker.
  return header.includes('%PDF-') ? 'pdf' : 'unknown';
}
