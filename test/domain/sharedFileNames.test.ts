import fc from 'fast-check';

import { assignFileNames } from '@/domain/sharedFileNames';

function getPdfNames(titles) {
  return assignFileNames(titles.map((title) => ({ title, mime: 'application/pdf' }))).map(({ fileName }) => fileName);
}

test.each([
  ['numbers equal titles', ['SCAN', 'SCAN', 'SCAN'], ['SCAN.pdf', 'SCAN (2).pdf', 'SCAN (3).pdf']],
  ['numbers titles that differ only by case', ['SCAN', 'scan'], ['SCAN.pdf', 'scan (2).pdf']],
  ['numbers titles that differ only by Unicode form', ['José', 'Jose\u0301'], ['José.pdf', 'José (2).pdf']],
  ['numbers titles that become equal when sanitized', ['a/b', 'a:b'], ['a b.pdf', 'a b (2).pdf']],
  [
    'skips a number that a title already has',
    ['SCAN (2)', 'SCAN', 'SCAN'],
    ['SCAN (2).pdf', 'SCAN.pdf', 'SCAN (3).pdf'],
  ],
  ['does not repeat a typed extension', ['SCAN.PDF'], ['SCAN.pdf']],
  ['removes path segments', ['../../sitemethod.db'], ['sitemethod.db.pdf']],
])('%s', (_name, titles, expectedNames) => {
  expect(getPdfNames(titles)).toEqual(expectedNames);
});

test('numbers titles that differ only by file type', () => {
  const files = assignFileNames([
    { title: 'SCAN', mime: 'application/pdf' },
    { title: 'SCAN', mime: 'image/jpeg' },
  ]);
  expect(files.map(({ fileName }) => fileName)).toEqual(['SCAN.pdf', 'SCAN (2).jpg']);
});

test('keeps the number on titles that become equal when truncated', () => {
  const [, secondName] = getPdfNames([`${'x'.repeat(300)}a`, `${'x'.repeat(300)}b`]);
  expect(secondName).toMatch(/x \(2\)\.pdf$/);
});

test('returns names that are distinct on a case-insensitive file system, for any titles', () => {
  const title = fc.string({ unit: fc.constantFrom('a', 'A', 'Σ', 'ς', 'σ', ' (2)', '.', '/', '.pdf'), maxLength: 3 });
  fc.assert(
    fc.property(fc.array(title, { maxLength: 30 }), (titles) => {
      expect(new Set(getPdfNames(titles).map((name) => name.toUpperCase())).size).toBe(titles.length);
    }),
  );
});
