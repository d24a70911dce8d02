import { buildTables, type Journal } from './journal';
import { deviceSchema, settingsSchema } from './schema';

/** A fresh install: no rows, and every default. */
export const EMPTY_JOURNAL: Journal = {
  ...buildTables((_, empty) => empty),
  settings: settingsSchema.parse({}),
  device: deviceSchema.parse({}),
};
