import { factsOf, findQuest } from '@/domain/quests/catalog';
import { startEffects } from '@/shell/effects/start-effects';
import { createAppStore } from '@/store/app-store';
import { JournalStorage } from '@/store/storage/journal-storage';

import { sampleJournal } from '../dev/samples/sample-journal';
import { createPhone } from '../dev/stand-ins/phone';
import { fakeBackupFiles } from './fake-backup-files';

/** Free quests, by difficulty and stat. */
export const QUEST = {
  resilience1: 'ask-to-hear-it-again',
  boldness2: 'ask-for-the-other-table',
  professional3: 'ask-for-more-time',
  professional5: 'ask-for-better-pay',
};

export const form = (fields = {}) => ({
  fearText: "They'll laugh",
  fearLevel: 5,
  outcome: 'yes',
  fearCameTrue: null,
  actualDiscomfort: 2,
  actualText: '',
  note: '',
  date: null,
  answeredOn: null,
  ...fields,
});

/** Lets effects and the stand-in store finish what they have begun. */
export const settle = () => jest.advanceTimersByTimeAsync(400);

export const bytesOf = (text) => new TextEncoder().encode(text);

/** The whole app but its screens, on a stand-in phone whose clock stands still. */
export function testApp({
  at = '2027-01-21T12:00:00Z',
  zone = 'UTC',
  values = new Map(),
  sample = 0,
  effects = false,
  freeBytes = Infinity,
} = {}) {
  jest.useFakeTimers({ now: Date.parse(at) });
  const { files, backupFiles } = fakeBackupFiles();
  const phone = createPhone({ values, backupFiles });
  phone.world.setState({ zone });
  phone.services.storage.disk.freeBytes = freeBytes;
  if (sample) {
    new JournalStorage(phone.services.storage).save(
      sampleJournal({ size: sample, seed: 3, today: at.slice(0, 10) })
    );
  }
  const isFresh = values.size === 0;

  let store;
  let stopEffects;
  const app = {
    phone,
    files,
    values,
    get actions() {
      return store.actions;
    },
    get drafts() {
      return store.drafts;
    },
    get state() {
      return store.state.getState();
    },
    get journal() {
      return app.state.journal;
    },
    get world() {
      return phone.world.getState();
    },
    close: () => stopEffects?.(),
    restart() {
      app.close();
      store = createAppStore(phone.services);
      if (effects) stopEffects = startEffects(store);
    },
    /** Brings the app to the front at another time, and perhaps in another zone. */
    visit(time, newZone = app.world.zone) {
      jest.setSystemTime(Date.parse(time));
      phone.world.setState({ zone: newZone });
      app.actions.beginVisit();
      phone.setInFront(true);
    },
    tick: () => jest.setSystemTime(Date.now() + 1_000),
    quest: (id) => findQuest(app.journal, id),
    /** Returns the attempt, or undefined when it was not saved. */
    log(questId = QUEST.boldness2, fields = {}) {
      app.tick();
      const saved = app.actions.logAttempt(
        factsOf(app.quest(questId)),
        form({ date: app.state.today, ...fields })
      );
      return saved ? app.state.reward.attempt : undefined;
    },
    goIn(questId, fearText = "They'll stare") {
      app.tick();
      return app.actions.goIn(app.quest(questId), { fearText, fearLevel: 7 });
    },
    createQuest(id, fields = {}, larger = undefined) {
      const quest = {
        title: 'Ask Sam',
        instructions: '',
        category: 'work',
        stat: 'social',
        difficulty: 2,
        ...fields,
      };
      app.actions.saveQuest(id, quest, larger);
      return app.quest(id);
    },
    async exported() {
      await app.actions.exportBackup();
      return files.shared.at(-1);
    },
    async choose(text) {
      const bytes = bytesOf(text);
      files.picked = { size: bytes.length, read: async () => bytes };
      return app.actions.chooseBackup();
    },
    import: async (text) =>
      app.actions.importBackup((await app.choose(text)).backup),
  };
  app.restart();
  if (isFresh) app.actions.changeSettings({ onboarded: true });
  return app;
}

/** A journal as plain rows, without what stays on the device. */
export function contents({ device, receipts, settings, ...tables }) {
  const rows = Object.entries(tables).map(([name, table]) => [
    name,
    table.rows(),
  ]);
  return { settings, ...Object.fromEntries(rows) };
}
