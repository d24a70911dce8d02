import { readFileSync } from 'node:fs';

import { bytesOf } from '@test/test-app';

import { questsFrom } from '../quests/catalog';
import { readBackup } from './read-backup';

const TEXT = readFileSync('test/fixtures/format-1/backup.json', 'utf8');
const read = (text) => readBackup(bytesOf(text));

function edited(change) {
  const file = JSON.parse(TEXT);
  change(file);
  return JSON.stringify(file);
}
const withAttempt = (fields) =>
  edited((file) => Object.assign(file.attempts[1], fields));

it.each(
  [
    ['', 'It is empty.'],
    ['Milk, eggs, courage', "It isn't JSON."],
    [TEXT.slice(0, 900), 'It is cut short.'],
    ['null', "It wasn't made by Daresay."],
    ['[]', "It wasn't made by Daresay."],
    ['{"schemaVersion":7,"habits":[]}', "It wasn't made by Daresay."],
    ['['.repeat(1_000_000), 'It is nested far too deeply.'],
    [
      `{"x":${'['.repeat(500)}${']'.repeat(500)},${TEXT.slice(1)}`,
      'It is nested far too deeply.',
    ],
    [
      edited((file) => (file.schemaVersion = 0)),
      'The file: “schemaVersion” is out of range.',
    ],
    [edited((file) => delete file.stamps), 'It has no “stamps” list.'],
    [edited((file) => delete file.settings), "Settings can't be read."],
    [
      edited((file) => (file.settings.reminderTime = '25:00')),
      "Settings: “reminderTime” isn't a real time, written HH:mm.",
    ],
    [edited((file) => file.skips.unshift(null)), "Skip 1 can't be read."],
    [withAttempt({ fearLevel: 11 }), 'Attempt 2: “fearLevel” is out of range.'],
    [
      withAttempt({ fearLevel: '8' }),
      'Attempt 2: “fearLevel” is missing or of the wrong kind.',
    ],
    [
      withAttempt({ outcome: 'maybe' }),
      'Attempt 2: “outcome” is out of range.',
    ],
    [
      withAttempt({ fearText: 'a'.repeat(501) }),
      'Attempt 2: “fearText” is too long or too short.',
    ],
    [
      withAttempt({ date: '2027-02-29' }),
      "Attempt 2: “date” isn't a real date, written YYYY-MM-DD.",
    ],
    [
      withAttempt({ createdAt: '2027-04-31T10:00:00Z' }),
      "Attempt 2: “createdAt” isn't a real date and time with its zone.",
    ],
    [
      edited((file) => (file.attempts[1].id = file.attempts[0].id)),
      'Attempt 2 repeats an earlier id.',
    ],
    [
      edited((file) => file.stamps.unshift(file.stamps[0])),
      'Stamp 2 repeats an earlier id.',
    ],
    [
      edited((file) =>
        file.checkIns.unshift({ ...file.checkIns[0], id: 'other' })
      ),
      'Check-in 2 repeats an earlier id.',
    ],
    [
      edited((file) => (file.quests[0].id = questsFrom('dating')[0].id)),
      'Quest 1: “id” belongs to a built-in quest.',
    ],
  ].map(([text, cause]) => ({ text, cause }))
)('refuses with: $cause', ({ text, cause }) => {
  expect(read(text)).toEqual({ status: 'invalid', cause });
});

it('refuses another encoding, and does not guess at its letters', () => {
  expect(readBackup(Buffer.from('{"body":"café"}', 'latin1'))).toEqual({
    status: 'invalid',
    cause: "It isn't whole UTF-8 text.",
  });
});

it('knows a newer backup by its version, whatever its shape', () => {
  expect(read('{"schemaVersion":3,"attempts":{}}')).toEqual({
    status: 'newer',
  });
});

it.each([
  ['a byte-order mark', `\ufeff${TEXT}`],
  [
    'tabs and CRLF',
    `${JSON.stringify(JSON.parse(TEXT), null, '\t').replaceAll('\n', '\r\n')}\r\n`,
  ],
  [
    'extra keys',
    edited(
      (file) =>
        (file.comment = file.attempts[0].tag = { mine: ['['.repeat(99)] })
    ),
  ],
  ['rows in another order', edited((file) => file.attempts.reverse())],
  [
    'nulls left out',
    JSON.stringify(JSON.parse(TEXT), (_, value) => value ?? undefined),
  ],
  ['times spelled another way', TEXT.replace(/T([\d:]+)\.000Z/g, ' $1+0000')],
  ['times with an offset', TEXT.replaceAll('.000Z', '+00:00')],
  [
    'computed values changed',
    edited(
      (file) => (file.attempts[0].xpAwarded = file.statTotals[0].xp = 9_999)
    ),
  ],
])('reads a backup saved again with %s as the same', (_, text) => {
  expect(read(text)).toEqual({ status: 'valid', backup: read(TEXT).backup });
});
