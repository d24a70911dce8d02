const CRC_32_POLYNOMIAL = 0x04c11db7;

/**
 * Any one flipped bit changes the result. It runs over the whole journal at each
 * start, with no JIT, so each step takes a word from each quarter of the bytes.
 * Stored journals depend on it, so it never changes.
 */
export function checksum(bytes: Uint8Array, seed: number = 0): number {
  const steps = bytes.length >> 4;
  const quarter = (n: number): Int32Array =>
    new Int32Array(bytes.buffer, bytes.byteOffset + n * steps * 4, steps);
  const [a, b, c, d] = [quarter(0), quarter(1), quarter(2), quarter(3)];
  const rest = bytes.subarray(steps * 16);
  let sum = rest.reduce((each, byte) => (each * 257 + byte) | 0, seed);
  for (let i = 0; i < steps; i++) {
    const words = a[i]! ^ b[i]! ^ c[i]! ^ d[i]!;
    sum = (sum << 1) ^ ((sum >> 31) & CRC_32_POLYNOMIAL) ^ words;
  }
  return (sum ^ bytes.length) >>> 0;
}

export const checksumOfText = (text: string, seed?: number): number =>
  checksum(new TextEncoder().encode(text), seed);
