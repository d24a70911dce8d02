import {
  COPIES,
  diskOf,
  everyMmkv,
  killAt,
  mmkvOf,
  valuesOf,
} from '@test/storage-faults';
import { contents, QUEST, testApp } from '@test/test-app';
import * as fc from 'fast-check';

const CHANGES = [
  (app, n) => app.log(QUEST.boldness2, { actualText: 'Fine. '.repeat(n * 9) }),
  (app, n) => app.actions.saveEntry({ body: `Entry ${n}`, mood: null }),
  (app, n) => app.actions.changeSettings({ difficulty: (n % 5) + 1 }),
  ({ actions, journal }) => actions.deleteAttempt(journal.attempts.first),
];

/** The app, and what a person is entitled to expect of it. */
class Life {
  /** Every state that was saved, oldest first. */
  saved = [];
  flushedIndex = 0;
  /** The copies that took the last finished flush, and have not been damaged since. */
  sound = new Set(COPIES);
  seen = [];

  constructor(values) {
    this.app = testApp({ values: new Map(values) });
    this.saved.push(this.state);
  }

  get state() {
    return JSON.stringify(contents(this.app.journal));
  }

  get isOpen() {
    return this.app.state.status === 'open';
  }

  save({ n }) {
    if (this.isOpen && CHANGES[n % 4](this.app, n)) this.saved.push(this.state);
  }

  flush() {
    if (!this.isOpen) return;
    this.app.actions.flush();
    const sequence = this.app.values.get('journal-sequence');
    const level = COPIES.filter((name) => {
      const file = mmkvOf(this.app, name);
      const { root = '' } = valuesOf(this.app, name);
      const works = !file.isUnreadable && !file.isUnwritable;
      return works && root.includes(`"sequence":${sequence},`);
    });
    const hasRoom = diskOf(this.app).freeBytes === Infinity;
    if (this.isDying || !hasRoom || level.length === 0) return;
    this.sound = new Set(level);
    this.flushedIndex = this.saved.lastIndexOf(this.state);
  }

  /** Stops the app in the middle of a save or the flush after it. */
  kill({ n }, andThen = () => {}) {
    this.isDying = true;
    killAt(this.app, n % 23, () => {
      this.save({ n });
      this.flush();
    });
    this.isDying = false;
    for (const name of COPIES)
      if (mmkvOf(this.app, name).failsChecksum) this.sound.delete(name);
    andThen();
    this.restart();
  }

  cutPower(step) {
    this.kill(step, () => everyMmkv(this.app).map((file) => file.cutPower()));
  }

  flipBit({ name, n }) {
    const entries = Object.entries(valuesOf(this.app, name));
    if (entries.length === 0) return;
    const [key, value] = entries[n % entries.length];
    mmkvOf(this.app, name).flipBit(key, (n * 31) % value.length, n % 7);
    this.sound.delete(name);
    this.restart();
  }

  toggleUnreadable({ name }) {
    const file = mmkvOf(this.app, name);
    file.isUnreadable = !file.isUnreadable;
    this.restart();
  }

  toggleFullDisk() {
    const disk = diskOf(this.app);
    disk.freeBytes = disk.freeBytes === Infinity ? 0 : Infinity;
  }

  restart() {
    this.app.restart();
    this.seen.push(this.app.state.status);
    const canRead = [...this.sound].filter(
      (name) => !mmkvOf(this.app, name).isUnreadable
    );
    if (!this.isOpen) {
      expect(['damaged', 'unreadable']).toContain(this.app.state.status);
      expect(canRead.length).toBeLessThan(2);
      return;
    }
    expect(this.saved.lastIndexOf(this.state)).toBeGreaterThanOrEqual(
      canRead.length > 0 ? this.flushedIndex : 0
    );
  }
}

const step = fc.record({
  kind: fc.constantFrom(
    ...['save', 'save', 'save', 'flush', 'flush', 'flush', 'restart'],
    ...['kill', 'cutPower', 'flipBit', 'toggleUnreadable', 'toggleFullDisk']
  ),
  name: fc.constantFrom(...COPIES),
  n: fc.nat(300),
});

it('opens a saved state, no older than the last flush while a copy is sound, or else recovery', () => {
  const start = testApp({ sample: 55 });
  start.actions.flush();
  const seen = new Set();
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30, size: 'max' }), (steps) => {
      const life = new Life(start.values);
      for (const each of steps) life[each.kind](each);
      life.restart();
      life.seen.forEach((status) => seen.add(status));
    }),
    { seed: 11, numRuns: 150 }
  );
  expect([...seen].sort()).toEqual(['damaged', 'open', 'unreadable']);
});
