import { toFilePath, toFileUri } from '@/platform/native/fileUri';

it('percent-encodes each segment of a path', () => {
  expect(toFileUri('/cache/Site plan/Café & yard.pdf')).toBe('file:///cache/Site%20plan/Caf%C3%A9%20%26%20yard.pdf');
});

it('decodes a file URI to a plain path', () => {
  expect(toFilePath('file:///cache/Site%20plan/Caf%C3%A9.pdf')).toBe('/cache/Site plan/Café.pdf');
});
