import fc from 'fast-check';

import { sanitizeFileName } from '@/domain/fileNames';

test.each([
  ['keeps a plain name', 'DOC-0001-v1 Roof repair', 'DOC-0001-v1 Roof repair.pdf'],
  ['keeps accents and other scripts', 'Zażółć 安全 خوذة', 'Zażółć 安全 خوذة.pdf'],
  ['replaces reserved characters with a space', 'a#b?c%d/e\\f:g*h"i<j>k|l', 'a b c d e f g h i j k l.pdf'],
  ['joins lines', 'Roof\r\n\trepair', 'Roof repair.pdf'],
  ['removes control and bidirectional characters', 'photo\u0000\u202egnp\u2066', 'photognp.pdf'],
  ['removes an unpaired surrogate', 'Roof\ud83d', 'Roof.pdf'],
  ['removes leading and trailing dots', '../../.hidden. ', 'hidden.pdf'],
  ['prefixes a name that Windows reserves', 'con.backup', '_con.backup.pdf'],
  ['keeps a name that only starts like a reserved one', 'Concrete', 'Concrete.pdf'],
  ['names a file that has no usable character', ' ??? ', 'File.pdf'],
  ['truncates at a character boundary', `a${'👷'.repeat(100)}`, `a${'👷'.repeat(29)}.pdf`],
])('%s', (_, baseName, expectedName) => {
  expect(sanitizeFileName(baseName, 'pdf')).toBe(expectedName);
});

test('returns at most 125 UTF-8 bytes for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (baseName) => {
      expect(Buffer.byteLength(sanitizeFileName(baseName, 'pdf'))).toBeLessThanOrEqual(125);
    }),
  );
});
