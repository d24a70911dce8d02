import {
  cutShort,
  diskOf,
  everyMmkv,
  flushedApp,
  killAt,
} from '@test/storage-faults';
import { contents, form, QUEST, testApp } from '@test/test-app';

/** Each breaks `work` at one step, and is false when there was no such step. */
const FAULTS = {
  'one thrown error'(app, step, work) {
    let left = step;
    diskOf(app).onStep = () => {
      if (left-- === 0) throw new Error('A fault');
    };
    work();
    diskOf(app).onStep = () => {};
    return left < 0;
  },
  'a kill': killAt,
  'a power cut'(app, step, work) {
    const wasCut = killAt(app, step, work);
    everyMmkv(app).forEach((file) => file.cutPower());
    return wasCut;
  },
};

const STARTS = {
  'two whole copies': () => {},
  'the first copy damaged': (values) => cutShort({ values }, 'journal-a:root'),
  'the second copy damaged': (values) =>
    cutShort({ values }, 'journal-b:attempts'),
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
  stored = flushedApp(8).values;
  const other = testApp({ sample: 3 });
  ({ backup } = await other.choose(await other.exported()));
});

function open(start) {
  const values = new Map(stored);
  STARTS[start](values);
  const app = testApp({ values });
  // The first flush of a launch has many more steps, which are tested with removed text.
  app.phone.services.storage.openFiles().forEach((file) => file.flush());
  let ids = 0;
  app.phone.services.newId = () => `id-${ids++}`;
  return app;
}

describe.each(Object.keys(STARTS))('from %s', (start) => {
  describe.each(Object.keys(CHANGES))('%s', (change) => {
    it.each(Object.keys(FAULTS))(
      'is all or nothing with %s at each step of it and its flush',
      (fault) => {
        const clean = open(start);
        const states = [JSON.stringify(contents(clean.journal))];
        CHANGES[change](clean);
        states.push(JSON.stringify(contents(clean.journal)));
        const which = (app) =>
          app.state.status === 'damaged'
            ? 'recovery'
            : (['old', 'new'][
                states.indexOf(JSON.stringify(contents(app.journal)))
              ] ?? 'torn');

        const seen = new Set();
        for (let step = 0; ; step++) {
          const app = open(start);
          let told;
          const work = () => {
            told = CHANGES[change](app) ? 'new' : 'old';
            app.actions.flush();
          };
          if (!FAULTS[fault](app, step, work)) break;
          expect(which(app)).toBe(told);

          const isTorn = everyMmkv(app).some((file) => file.failsChecksum);
          app.restart();
          // A killed app told the person nothing, so either journal is right.
          const right = fault === 'one thrown error' ? [told] : ['old', 'new'];
          // The torn copy may then be the only one with the newest rows.
          if (fault === 'a power cut' && isTorn) right.push('recovery');
          expect(right).toContain(which(app));
          seen.add(which(app));
        }
        expect(seen).toContain('new');
      }
    );
  });
});

it.each(Object.keys(FAULTS))(
  'never mistakes %s in the very first save for damage',
  (fault) => {
    let hasBroken = true;
    for (let step = 0; hasBroken; step++) {
      const app = testApp({ values: new Map([['other:key', '']]) });
      hasBroken = FAULTS[fault](app, step, () => CHANGES.import(app));
      app.restart();
      expect(app.state.status).toBe('open');
      expect([0, 3]).toContain(app.journal.attempts.size);
    }
  }
);
