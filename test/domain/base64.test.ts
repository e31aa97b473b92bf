import { decodeBase64, encodeBase64 } from '@/domain/base64';

function buildBytes(byteCount) {
  return Uint8Array.from({ length: byteCount }, (_, index) => (index * 7) % 256);
}

describe.each([0, 1, 2, 3, 256, 8192, 8193, 100_000])('%i bytes', (byteCount) => {
  const bytes = buildBytes(byteCount);
  const expectedBase64 = Buffer.from(bytes).toString('base64');

  test('encode as Node.js encodes them', () => {
    expect(encodeBase64(bytes)).toBe(expectedBase64);
  });

  test('decode to the same bytes', () => {
    expect(Buffer.compare(decodeBase64(expectedBase64), bytes)).toBe(0);
  });
});
