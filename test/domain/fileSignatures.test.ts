import { strToU8, zipSync } from 'fflate';

import { detectFileType, SIGNATURE_BYTE_COUNT } from '@/domain/fileSignatures';

import { buildPdfBytes, buildZipBytes, HEIC_BYTES } from '../support/fileSamples';

const detectType = (bytes) => detectFileType(bytes.subarray(0, SIGNATURE_BYTE_COUNT));

test.each([
  ['a PDF', buildPdfBytes(), 'pdf'],
  ['a PDF whose header starts at byte 1024', Buffer.concat([Buffer.alloc(1024), buildPdfBytes()]), 'pdf'],
  ['a PDF whose header starts at byte 1025', Buffer.concat([Buffer.alloc(1025), buildPdfBytes()]), 'unknown'],
  ['a HEIC photo', HEIC_BYTES, 'heic'],
  ['an MP4 video', Buffer.from('\0\0\0\x18ftypmp42'), 'unknown'],
  ['a ZIP archive', buildZipBytes(), 'zip'],
  ['a ZIP archive that stores a PDF uncompressed', zipSync({ 'a.pdf': strToU8('%PDF-1.7') }, { level: 0 }), 'zip'],
  ['a ZIP archive of Word files', buildZipBytes('word/report.docx'), 'zip'],
  ['a document from Word', buildZipBytes('[Content_Types].xml'), 'office'],
  ['a .docx file that starts with its relationships', buildZipBytes('_rels/.rels'), 'office'],
  ['a .docx file that starts with its content', buildZipBytes('word/numbering.xml'), 'office'],
  ['an OpenDocument file', buildZipBytes('mimetype'), 'office'],
  ['a Word 97 document', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'office'],
  ['plain text', Buffer.from('Notes'), 'unknown'],
])('detects the type of %s', (_description, bytes, expectedType) => {
  expect(detectType(bytes)).toBe(expectedType);
});
