import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';

import { type Storage } from './storage';

export function createDeviceStorage(): Storage {
  return {
    open(id) {
      let instance: MMKV | undefined;
      const file = (): MMKV => (instance ??= createMMKV({ id }));
      return {
        get: (key) => file().getString(key),
        set: (key, value) => file().set(key, value),
        remove: (key) => void file().remove(key),
        keys: () => file().getAllKeys(),
        destroy() {
          instance = undefined;
          deleteMMKV(id);
        },
      };
    },
  };
}
