import { contents, QUEST, testApp } from '@test/test-app';

const copy = (app, name) =>
  Object.fromEntries(
    [...app.values]
      .filter(([key]) => key.startsWith(name))
      .map(([key, value]) => [key.split(':')[1], value])
  );

function cutShort(app, prefix, by = 5) {
  for (const [key, value] of app.values)
    if (key.includes(prefix)) app.values.set(key, value.slice(0, -by));
}

function threeAttempts() {
  const app = testApp();
  ['One, {"id": [', 'Two', 'The last words'].forEach((fearText) =>
    app.log(QUEST.boldness2, { fearText })
  );
  return app;
}

it('opens whole with any one value cut short, and mends that copy', () => {
  const { values, journal } = testApp({ sample: 130 });
  for (const [key, value] of values) {
    const app = testApp({
      values: new Map(values).set(key, value.slice(0, value.length / 2)),
    });
    expect(contents(app.journal)).toEqual(contents(journal));
    app.actions.flush();
    expect(copy(app, 'journal-a')).toEqual(copy(app, 'journal-b'));
  }
});

it.each(['journal-a', 'journal-b'])(
  'opens the newer copy when %s is behind',
  (name) => {
    const app = testApp();
    const old = copy(app, name);
    app.log();
    Object.entries(old).forEach(([key, value]) =>
      app.values.set(`${name}:${key}`, value)
    );
    app.restart();
    expect(app.journal.attempts.size).toBe(1);
  }
);

it('writes only the pages that changed, and leaves no old ones', () => {
  const app = testApp({ sample: 2_020 });
  app.actions.flush();
  const { size } = app.values;
  const set = jest.spyOn(app.values, 'set');
  app.log(QUEST.resilience1);

  expect(set.mock.calls.map(([key]) => key.replace(/\/\d+/, ''))).toEqual([
    'journal-a:attempts',
    'journal-a:stamps',
    'journal-a:root',
    'journal-b:attempts',
    'journal-b:stamps',
    'journal-b:root',
  ]);
  expect(app.values.size).toBe(size);
});

it('on a full disk, awards nothing, still turns the day over, and saves once there is room', () => {
  const app = testApp();
  app.phone.world.setState({ isDiskFull: true });
  expect(app.log()).toBeUndefined();
  expect(app.state).toMatchObject({ reward: null, toast: { isError: true } });
  app.visit('2027-01-22T09:00Z');
  expect(app.journal.device.dayList.date).toBe('2027-01-22');

  app.phone.world.setState({ isDiskFull: false });
  app.log();
  app.restart();
  expect(app.journal.attempts.size).toBe(1);
});

describe('with both copies damaged', () => {
  it('overwrites nothing, and exports each whole row with the text of the broken one', async () => {
    const app = threeAttempts();
    cutShort(app, ':attempts/');
    const before = new Map(app.values);
    app.restart();
    app.actions.flush();
    app.actions.changeSettings({ onboarded: true });
    const rescue = await app.exported();

    expect(app.state.status).toBe('damaged');
    expect(app.values).toEqual(before);
    expect(JSON.parse(rescue).unreadable).toEqual([
      expect.stringContaining('The last words'),
    ]);

    await app.import(rescue);
    app.restart();
    expect(app.journal.attempts.rows().map((each) => each.fearText)).toEqual([
      'One, {"id": [',
      'Two',
    ]);
  });

  it('rescues every row when only the roots are lost', () => {
    const app = threeAttempts();
    const { attempts } = app.journal;
    cutShort(app, ':root');
    app.restart();
    expect(app.state.status).toBe('damaged');
    expect(app.actions.readableJournal().attempts.rows()).toEqual(
      attempts.rows()
    );
  });

  it('does not take one empty copy for a fresh install, and can start again', () => {
    const app = threeAttempts();
    app.phone.services.storage.open('journal-a').destroy();
    cutShort(app, ':root');
    app.restart();
    expect(app.state.status).toBe('damaged');

    app.actions.deleteAllData();
    expect(app.state).toMatchObject({
      status: 'open',
      journal: { settings: { onboarded: false } },
    });
  });
});

it('leaves a store untouched when either copy is from a newer schema', async () => {
  const app = threeAttempts();
  const backup = await app.exported();
  app.values.set('journal-b:root', '{"schemaVersion":3}');
  const before = new Map(app.values);
  app.restart();
  app.actions.flush();

  expect(app.state.status).toBe('newer');
  expect([app.log(), await app.import(backup)]).toEqual([undefined, false]);
  expect(app.values).toEqual(before);
});
