// Without a JIT compiler, the engine's own btoa and atob are several times faster than a codec in JavaScript.

/** Stays well below an engine's limit on the number of arguments. */
const BYTES_PER_CALL = 8192;

export function encodeBase64(bytes: Uint8Array): string {
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_CALL) {
    // Spreading the bytes would step through an iterator in JavaScript.
    parts.push(Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + BYTES_PER_CALL)));
  }
  return btoa(parts.join(''));
}

export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}
