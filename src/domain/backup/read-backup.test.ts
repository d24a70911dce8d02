import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { EMPTY_JOURNAL } from '../journal/empty-journal';
import { questsFrom } from '../quests/catalog';
import { readBackup } from './read-backup';
import { writeBackup } from './write-backup';

const TEXT = readFileSync('test/fixtures/format-1/backup.json', 'utf8');
const FILE = JSON.parse(TEXT);
const read = (text) => readBackup(Buffer.from(text));

function edited(change) {
  const file = JSON.parse(TEXT);
  change(file);
  return JSON.stringify(file);
}
const withKeys = (keys) => JSON.stringify({ ...FILE, ...keys });
const withSettings = (fields) =>
  edited((file) => Object.assign(file.settings, fields));
const withAttempt = (fields) =>
  edited((file) => Object.assign(file.attempts[1], fields));
const withChecklist = (checklist) =>
  edited((file) => (file.rehearsals[0].checklist = checklist));
const nested = (depth) =>
  `{"x":${'['.repeat(depth)}${']'.repeat(depth)},${TEXT.slice(1)}`;

const exportedAgain = ({ settings, tables, exportedAt }, rescue) =>
  writeBackup(
    { ...EMPTY_JOURNAL, ...tables, settings },
    { at: exportedAt, today: '2027-01-21' },
    rescue
  );

const refuses = (cases) =>
  it.each(cases.map(([text, cause]) => ({ text, cause })))(
    'refuses with: $cause',
    ({ text, cause }) => {
      expect(read(text)).toEqual({ status: 'invalid', cause });
    }
  );

describe('a file that is not whole JSON', () => {
  const DAMAGED = "Part of it is damaged, so it isn't JSON.";
  refuses([
    [' \n', 'It is empty.'],
    ['Milk, eggs, courage', "It isn't JSON."],
    ['{\\rtf1 {Milk', "It isn't JSON."],
    [Buffer.from('{"body":"café"}', 'latin1'), "It isn't UTF-8 text."],
    [Buffer.from(`\ufeff${TEXT}`, 'utf16le'), "It isn't UTF-8 text."],
    [TEXT.replace('},{', ',{'), DAMAGED],
    [TEXT.replace('closing."', 'closing.'), DAMAGED],
    [TEXT + TEXT, DAMAGED],
  ]);

  it('is cut short at whichever byte it ends, also inside an emoji', () => {
    const bytes = Buffer.from(TEXT.trim().replace('Breathe', '\\"\\\\\\"{['));
    const causes = new Set();
    for (let end = 1; end < bytes.length; end++) {
      causes.add(readBackup(bytes.subarray(0, end)).cause);
    }
    expect(Array.from(causes)).toEqual(['It is cut short.']);
  });
});

describe("another app's file", () => {
  const habits = { exportedAt: FILE.exportedAt, settings: {}, quests: [] };
  it.each([
    'null',
    '[]',
    '{"schemaVersion":3,"habits":[],"achievements":[]}',
    '{"schemaVersion":7,"attempts":[]}',
    JSON.stringify({ schemaVersion: 3, ...habits, checkIns: [], skips: [] }),
  ])('%s is not taken for a backup', (text) => {
    expect(read(text).cause).toBe("It wasn't made by Daresay.");
  });

  it('is told from a newer backup, whose tables may have changed', () => {
    const changes = { attempts: {}, skips: undefined, stamps: undefined };
    expect(read(withKeys({ schemaVersion: 3, ...changes }))).toEqual({
      status: 'newer',
    });
  });
});

describe('a file built to exhaust memory', () => {
  const zeros = Array(200_000).fill(0);
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['a checklist', withChecklist(zeros)],
    ['a table', withKeys({ attempts: zeros.map(() => ({})) })],
    ['settings', withSettings({ areas: zeros })],
    ['an extra key', withKeys({ extra: zeros })],
    ['many keys', withSettings({ ...zeros.map(() => 'a few more words') })],
    ['many short lists', withKeys({ x: Array(20_000).fill(zeros.slice(-10)) })],
    ['spaced rows', `{"attempts":[${`{},${' '.repeat(20)}`.repeat(1e5)}{}]}`],
  ])('through %s is refused before it is parsed', (_, text) => {
    const parse = jest.spyOn(JSON, 'parse');
    expect(read(text).cause).toBe('It holds far too many values for its size.');
    expect(parse.mock.calls.length).toBe(0);
  });

  refuses([
    ['['.repeat(1_000_000), 'It is nested far too deeply.'],
    [nested(32), 'It is nested far too deeply.'],
    [
      withChecklist(Array(21).fill('ifNo')),
      'Rehearsal 1: “checklist” is too long.',
    ],
  ]);

  it("is refused alike when the parser gives up on its depth, as Hermes's does", () => {
    jest.spyOn(JSON, 'parse').mockImplementationOnce(() => {
      throw new RangeError('Maximum nesting level in JSON parser exceeded');
    });
    expect(read(nested(600)).cause).toBe('It is nested far too deeply.');
  });

  it('is told from a journal whose words are all brackets and commas', () => {
    const body = '"{[,\\'.repeat(4_000);
    const journalEntries = Array.from({ length: 30 }, (_, i) => ({
      ...FILE.journalEntries[0],
      id: `entry-${i}`,
      body,
    }));
    const { tables } = read(withKeys({ journalEntries })).backup;
    expect(tables.journalEntries.size).toBe(30);
    expect(tables.journalEntries.last.body).toBe(body);
  });
});

describe('a bad value', () => {
  it.each([
    [{ outcome: undefined }, 'is missing'],
    [{ outcome: null }, 'is missing'],
    [{ fearText: undefined }, 'is missing'],
    [{ outcome: 1 }, 'is of the wrong kind'],
    [{ difficulty: '3' }, 'is of the wrong kind'],
    [{ fearLevel: '8' }, 'is of the wrong kind'],
    [{ fearLevel: 7.5 }, "isn't a whole number"],
    [{ fearLevel: 11 }, 'is out of range'],
    [{ difficulty: 0 }, 'is out of range'],
    [{ outcome: 'maybe' }, 'is out of range'],
    [{ id: '' }, 'is empty'],
    [{ questTitle: ' 🙂🙂 ' }, 'is too short'],
    [{ questTitle: 'a'.repeat(81) }, 'is too long'],
    [{ date: '2027-02-29' }, "isn't a real date, written YYYY-MM-DD"],
    [{ date: '9999-12-31' }, 'is out of range'],
    [{ date: '0001-01-01' }, 'is out of range'],
    [{ createdAt: '9999-12-31T23:59:59-01:00' }, 'is out of range'],
    [{ createdAt: '0000-01-01T00:00:00+01:00' }, 'is out of range'],
    [
      { createdAt: '2027-04-31T10:00:00.000Z' },
      "isn't a real date and time with its zone",
    ],
    [{ createdAt: 'Monday' }, "isn't a real date and time with its zone"],
  ])('%p %s', (fields, fault) => {
    const [name] = Object.keys(fields);
    expect(read(withAttempt(fields)).cause).toBe(
      `Attempt 2: “${name}” ${fault}.`
    );
  });

  refuses([
    [
      withKeys({ schemaVersion: 0 }),
      'The file: “schemaVersion” is out of range.',
    ],
    [
      withKeys({ schemaVersion: '3' }),
      'The file: “schemaVersion” is of the wrong kind.',
    ],
    [withKeys({ stamps: undefined }), 'It has no “stamps” list.'],
    [withKeys({ settings: undefined }), 'Settings is missing.'],
    [
      withSettings({ reminderTime: '25:00' }),
      "Settings: “reminderTime” isn't a real time, written HH:mm.",
    ],
    [withKeys({ skips: [7] }), 'Skip 1 is of the wrong kind.'],
    [
      withChecklist([0]),
      'Rehearsal 1: an item of “checklist” is of the wrong kind.',
    ],
    [
      withAttempt({ id: FILE.attempts[0].id }),
      'Attempt 2 repeats an earlier id.',
    ],
    [
      edited((file) => file.stamps.unshift(file.stamps[0])),
      'Stamp 2 repeats an earlier one.',
    ],
    [
      edited((file) =>
        file.checkIns.unshift({ ...file.checkIns[0], id: 'other' })
      ),
      'Check-in 2 repeats an earlier one.',
    ],
    [
      edited((file) => (file.quests[0].id = questsFrom('dating')[0].id)),
      'Quest 1: “id” belongs to a built-in quest.',
    ],
  ]);
});

describe('ids and instants', () => {
  const withId = (id) =>
    TEXT.split(`"${FILE.attempts[0].id}"`).join(JSON.stringify(id));

  it.each([
    ['..', '_2e__2e_'],
    ['%41', '_25_41'],
    ['new', '_6e_ew'],
    ['news', 'news'],
  ])('reads the id %s as %s, wherever it appears', (id, plain) => {
    const { attempts, checkIns } = read(withId(id)).backup.tables;
    expect([attempts.first.id, checkIns.first.attemptId]).toEqual([
      plain,
      plain,
    ]);
  });

  it('takes in nothing that the next export could not bring back', () => {
    const instant = fc
      .tuple(
        fc.constantFrom('0000', '1899', '1900', '2027', '8999', '9999'),
        fc.constantFrom('-01-01T00:00:00', '-12-31 23:59:59.999'),
        fc.constantFrom('Z', '-01:00', '+1400')
      )
      .map((parts) => withAttempt({ createdAt: parts.join('') }));
    const id = fc.string({ unit: 'binary', maxLength: 60, size: 'max' });
    fc.assert(
      fc.property(fc.oneof(instant, id.map(withId)), (text) => {
        const reading = read(text);
        fc.pre(reading.status === 'valid');
        expect(read(exportedAgain(reading.backup))).toEqual(reading);
      }),
      { seed: 1, numRuns: 60 }
    );
  });
});

it('reads what a rescued file says that it lacks', () => {
  const lacking = (missing) =>
    read(exportedAgain(read(TEXT).backup, { missing })).backup.missing;
  expect([{ attempts: 4 }, {}, undefined, 'some'].map(lacking)).toEqual([
    { attempts: 4 },
    {},
    undefined,
    undefined,
  ]);
});

it.each([
  ['a byte-order mark', `\ufeff${TEXT}`],
  [
    'tabs and CRLF',
    `${JSON.stringify(FILE, null, '\t').replaceAll('\n', '\r\n')}\r\n`,
  ],
  [
    'extra keys',
    edited(
      (file) =>
        (file.comment = file.attempts[0].tag = { mine: ['['.repeat(99)] })
    ),
  ],
  ['an extra key nested to the limit', nested(31)],
  ['rows in another order', edited((file) => file.attempts.reverse())],
  ['nulls left out', JSON.stringify(FILE, (_, value) => value ?? undefined)],
  ['an item ticked twice', withChecklist(['firstSentence', 'ifNo', 'ifNo'])],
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
