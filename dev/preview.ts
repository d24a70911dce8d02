import { localDate } from '@/domain/calendar/dates';
import { deviceLifecycle } from '@/services/lifecycle/device-lifecycle';
import { openDrafts } from '@/store/drafts';
import { JournalStorage } from '@/store/storage/journal-storage';

import { sampleJournal } from './samples/sample-journal';
import { browserFiles } from './stand-ins/browser-files';
import { openBrowserValues } from './stand-ins/browser-values';
import { createPhone, type Phone } from './stand-ins/phone';

const WORLD_KEY = 'preview-world';

export type Preview = {
  phone: Phone;
  /** Puts a sample in place of the stored journal. The page must then be reloaded. */
  storeSample(size: number, seed?: number): Promise<void>;
  /** The page must be reloaded after this too. */
  uninstall(): Promise<void>;
};

/** A stand-in phone that lives in this browser, and outlasts a reload. */
export async function openPreview(): Promise<Preview> {
  const values = await openBrowserValues();
  const phone = createPhone({ values, backupFiles: browserFiles });
  const { world, services } = phone;

  world.setState(JSON.parse(localStorage.getItem(WORLD_KEY) ?? '{}'));
  world.subscribe((state) =>
    localStorage.setItem(WORLD_KEY, JSON.stringify(state))
  );
  deviceLifecycle.onChange(phone.setInFront);

  return {
    phone,
    uninstall() {
      phone.uninstall();
      return values.close();
    },
    async storeSample(size, seed = 1) {
      const today = localDate(services.clock.now());
      const journalStorage = new JournalStorage(services.storage);
      openDrafts(services.storage).destroy();
      journalStorage.destroy();
      journalStorage.save(sampleJournal({ size, seed, today }));
      journalStorage.flush();
      await values.close();
    },
  };
}
