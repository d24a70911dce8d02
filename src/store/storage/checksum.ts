const CRC_32_POLYNOMIAL = 0x04c11db7;

/**
 * Any change within one 32-bit word changes the result. It takes a word at a
 * step, because it runs over the whole journal at each start, with no JIT.
 * Stored journals depend on it, so it never changes.
 */
export function checksum(bytes: Uint8Array, seed: number = 0): number {
  const count = bytes.length >> 2;
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, count);
  let sum = seed ^ bytes.length;
  for (let i = 0; i < count; i++) {
    sum = (sum << 1) ^ ((sum >> 31) & CRC_32_POLYNOMIAL) ^ words[i]!;
  }
  const rest = bytes.subarray(count * 4);
  return (sum ^ rest.reduce((word, byte) => (word << 8) | byte, 0)) >>> 0;
}

export const checksumOfText = (text: string, seed?: number): number =>
  checksum(new TextEncoder().encode(text), seed);
