import { type z } from 'zod';

import { buildTables, type Journal } from './journal';
import { isRecord } from './json';
import { migrate, type RawJournal } from './migrations';
import { type Rows } from './model';
import { deviceSchema, ROW_SCHEMAS, settingsSchema } from './schema';

/**
 * The declared fields of a stored value, with the default for each that it lacks.
 * Nothing is validated: what an earlier release accepted still opens.
 */
function withDefaults<Value>(schema: z.ZodObject, stored: unknown): Value {
  const filled: Record<string, unknown> = {};
  for (const [name, rule] of Object.entries<z.ZodType>(schema.shape)) {
    const value = (stored as Record<string, unknown>)[name];
    filled[name] =
      value === undefined
        ? rule.parse(value)
        : ((isRecord(value) ? rule.safeParse(value).data : undefined) ?? value);
  }
  return filled as Value;
}

/** A journal that the app stored in an earlier format, in today's. */
export function upgradeJournal(stored: RawJournal, version: number): Journal {
  const raw = migrate(stored, version);
  return {
    ...buildTables((name, empty) =>
      empty.withRows(
        (raw[name] as unknown[]).map((row) =>
          withDefaults<Rows[typeof name]>(ROW_SCHEMAS[name], row)
        )
      )
    ),
    settings: withDefaults(settingsSchema, raw.settings),
    device: withDefaults(deviceSchema, raw.device),
  };
}
