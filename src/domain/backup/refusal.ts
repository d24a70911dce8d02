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

const FORMAT_FAULTS: Record<string, string> = {
  date: "isn't a real date, written YYYY-MM-DD",
  datetime: "isn't a real date and time with its zone",
  time: "isn't a real time, written HH:mm",
};

function fault(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return 'is missing or of the wrong kind';
    case 'invalid_format':
      return FORMAT_FAULTS[issue.format] ?? 'is empty';
    case 'custom':
      return issue.path[0] === 'id'
        ? 'belongs to a built-in quest'
        : 'is too long or too short';
    default:
      return 'is out of range';
  }
}

export function refuseValue(where: string, error: z.ZodError): Refusal {
  const issue = error.issues[0]!;
  return new Refusal(
    issue.path.length === 0
      ? `${where} can't be read.`
      : `${where}: “${String(issue.path[0])}” ${fault(issue)}.`
  );
}
