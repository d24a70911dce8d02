import { type z } from 'zod';

import { type TableName } from '../journal/model';
import { formatNumber } from '../words/labels';

/** Why a file is not a backup, as one line for the person who chose it. */
export class Refusal extends Error {}

const ROW_NAMES: Record<TableName, string> = {
  quests: 'Quest',
  hiddenQuests: 'Hidden quest',
  attempts: 'Attempt',
  predictions: 'Prediction',
  checkIns: 'Check-in',
  rehearsals: 'Rehearsal',
  skips: 'Skip',
  journalEntries: 'Journal entry',
  stamps: 'Stamp',
  achievements: 'Achievement',
  receipts: 'Receipt',
};

export const nameRow = (table: TableName, index: number): string =>
  `${ROW_NAMES[table]} ${formatNumber(index + 1)}`;

const WRONG_KIND = 'is of the wrong kind';
const OUT_OF_RANGE = 'is out of range';

const FORMAT_FAULTS: Record<string, string> = {
  date: "isn't a real date, written YYYY-MM-DD",
  datetime: "isn't a real date and time with its zone",
  time: "isn't a real time, written HH:mm",
};

function fault(issue: z.core.$ZodIssue): string {
  if (issue.input === undefined || issue.input === null) return 'is missing';
  switch (issue.code) {
    case 'invalid_type':
      return issue.expected === 'int' ? "isn't a whole number" : WRONG_KIND;
    case 'invalid_value':
      return typeof issue.input === typeof issue.values[0]
        ? OUT_OF_RANGE
        : WRONG_KIND;
    case 'invalid_format':
      return FORMAT_FAULTS[issue.format] ?? 'is empty';
    case 'too_small':
      return typeof issue.input === 'number' ? OUT_OF_RANGE : 'is empty';
    case 'too_big':
      return typeof issue.input === 'number' ? OUT_OF_RANGE : 'is too long';
    case 'custom':
      return issue.params?.fault ?? OUT_OF_RANGE;
    default:
      return WRONG_KIND;
  }
}

/** Names the first thing wrong with a value that its schema does not take. */
export function refuseValue(
  where: string,
  schema: z.ZodType,
  value: unknown
): Refusal {
  const { error } = schema.safeParse(value, { reportInput: true });
  const issue = error!.issues[0]!;
  const [name, item] = issue.path;
  if (name === undefined) return new Refusal(`${where} ${fault(issue)}.`);
  const part = item === undefined ? '' : 'an item of ';
  return new Refusal(`${where}: ${part}“${String(name)}” ${fault(issue)}.`);
}
