import { type z } from 'zod';

import { makeAttempt } from '../attempts/record-attempt';
import { field } from '../journal/fields';
import { type Rows, type TableName } from '../journal/model';
import { ROW_SCHEMAS } from '../journal/schema';
import { isBundled } from '../quests/catalog';

const { receipts, ...shared } = ROW_SCHEMAS;

/** The tables that a backup holds, and the check for a row that came from outside. */
export const BACKUP_ROWS: { [Name in TableName]?: z.ZodType<Rows[Name]> } = {
  ...shared,
  quests: shared.quests.extend({
    id: field.id.refine((id) => !isBundled(id), {
      params: { fault: 'belongs to a built-in quest' },
    }),
  }),
  attempts: shared.attempts.overwrite(makeAttempt),
};

export const BACKUP_TABLES = Object.keys(BACKUP_ROWS) as TableName[];
