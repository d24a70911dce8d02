import { contents, form, QUEST, testApp } from '@test/test-app';

/** Storage that breaks at one write or removal. */
class FaultyValues extends Map {
  breakAt(write, fault) {
    Object.assign(this, { left: write, fault, hasBroken: false });
  }

  mend() {
    this.fault = undefined;
  }

  get isDead() {
    return this.hasBroken && this.fault.startsWith('a kill');
  }

  pass(key) {
    if (!this.fault) return;
    if (this.hasBroken ? this.fault === 'one thrown error' : this.left-- > 0)
      return;
    if (!this.hasBroken && this.fault === 'a kill that costs the whole file') {
      const file = key.split(':')[0];
      for (const each of [...this.keys()])
        if (each.startsWith(file)) super.delete(each);
    }
    this.hasBroken = true;
    throw new Error(this.fault);
  }

  set(key, value) {
    this.pass(key);
    return super.set(key, value);
  }

  delete(key) {
    this.pass(key);
    return super.delete(key);
  }
}

const FAULTS = [
  'one thrown error',
  'a disk that stays full',
  'a kill',
  'a kill that costs the whole file',
];

const STARTS = {
  'two whole copies': () => {},
  'the first copy damaged': (values) => values.set('journal-a:root', '{'),
  'the second copy damaged': (values) =>
    values.set(
      [...values.keys()].find((key) => key.startsWith('journal-b:attempts')),
      '[{'
    ),
};

let stored;
let backup;

const CHANGES = {
  save: (app) => app.log(QUEST.professional5, { note: 'A note' }) !== undefined,
  edit: (app) =>
    app.actions.editAttempt(
      app.journal.attempts.first,
      form({ note: 'Edited' })
    ),
  delete: (app) => app.actions.deleteAttempt(app.journal.attempts.first),
  import: (app) => app.actions.importBackup(backup),
};

beforeAll(async () => {
  stored = testApp({ sample: 130 }).values;
  const other = testApp({ sample: 3 });
  ({ backup } = await other.choose(await other.exported()));
});

function open(start) {
  const values = new FaultyValues(stored);
  STARTS[start](values);
  const app = testApp({ values });
  let ids = 0;
  app.phone.services.newId = () => `id-${ids++}`;
  return app;
}

describe.each(Object.keys(STARTS))('from %s', (start) => {
  describe.each(Object.keys(CHANGES))('%s', (change) => {
    it.each(FAULTS)(
      'is all or nothing with %s at each write in turn',
      (fault) => {
        const clean = open(start);
        const states = [JSON.stringify(contents(clean.journal))];
        CHANGES[change](clean);
        states.push(JSON.stringify(contents(clean.journal)));
        const which = (app) =>
          ['old', 'new'][
            states.indexOf(JSON.stringify(contents(app.journal)))
          ] ?? 'torn';

        const seen = new Set();
        for (let write = 0; ; write++) {
          const app = open(start);
          app.values.breakAt(write, fault);
          const told = CHANGES[change](app) ? 'new' : 'old';
          if (!app.values.hasBroken) break;
          const { isDead } = app.values;
          expect(which(app)).toBe(told);

          app.values.mend();
          app.restart();
          // A killed app told the person nothing, so either journal is right.
          expect(isDead ? ['old', 'new'] : [told]).toContain(which(app));
          seen.add(which(app));
        }
        expect([...seen]).toEqual(['old', 'new']);
      }
    );
  });
});

it.each(FAULTS)(
  'never mistakes %s in the very first save for damage',
  (fault) => {
    for (let write = 0; write < 12; write++) {
      const app = testApp({ values: new FaultyValues([['other:key', '']]) });
      app.values.breakAt(write, fault);
      CHANGES.import(app);
      app.values.mend();
      app.restart();
      expect(app.state.status).toBe('open');
      expect([0, 3]).toContain(app.journal.attempts.size);
    }
  }
);
