import { bytesOf } from '@test/test-app';

import { checksum, checksumOfText } from './checksum';

it('changes with any one bit, at any length', () => {
  for (const text of [
    'I was brave',
    'I was brave.'.repeat(12),
    'They’ll say “no” 😬!',
  ]) {
    const bytes = bytesOf(text);
    const flipped = Array.from({ length: bytes.length * 8 }, (_, bit) =>
      checksum(bytes.with(bit >> 3, bytes[bit >> 3] ^ (1 << (bit % 8))))
    );
    expect(flipped).not.toContain(checksum(bytes));
  }
});

it('stays as stored journals have it', () => {
  expect(checksumOfText('They’ll say “no” 😬', 17)).toBe(1816051776);
});
