import { type Storage } from '@/services/storage/storage';

import { type World } from './world';

/** Every file's values, each under "file:key". A Map will do. */
export type Values = {
  get(key: string): string | undefined;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
  keys(): Iterable<string>;
};

export function standInStorage(values: Values, world: World): Storage {
  return {
    open(name) {
      const prefix = `${name}:`;
      const ownKeys = (): string[] =>
        [...values.keys()].filter((key) => key.startsWith(prefix));
      return {
        get: (key) => values.get(prefix + key),
        set(key, value) {
          if (world.getState().isDiskFull) throw new Error('No space left');
          values.set(prefix + key, value);
        },
        remove: (key) => void values.delete(prefix + key),
        keys: () => ownKeys().map((key) => key.slice(prefix.length)),
        destroy: () => ownKeys().forEach((key) => values.delete(key)),
      };
    },
  };
}
