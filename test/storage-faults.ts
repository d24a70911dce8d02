import { QUEST, testApp } from './test-app';

export const COPIES = ['journal-a', 'journal-b'];

export const diskOf = (app) => app.phone.services.storage.disk;
export const mmkvOf = (app, name) => app.phone.services.storage.mmkv(name);
export const everyMmkv = (app) => app.phone.services.storage.everyMmkv();

/** An app whose journal is flushed, with a sample's attempts or one for each fear. */
export function flushedApp(attempts) {
  const fears = Array.isArray(attempts) ? attempts : [];
  const app = testApp({ sample: fears === attempts ? 0 : attempts });
  fears.forEach((fearText) => app.log(QUEST.boldness2, { fearText }));
  app.actions.flush();
  return app;
}

export const fearsOf = (journal) =>
  journal.attempts.rows().map(({ fearText }) => fearText);

/** One file's values, by key. */
export const valuesOf = (app, name) =>
  Object.fromEntries(
    [...app.values]
      .filter(([key]) => key.startsWith(`${name}:`))
      .map(([key, value]) => [key.slice(name.length + 1), value])
  );

/** Every file's text, removed text included. */
export const rawText = (app) =>
  everyMmkv(app)
    .map((file) => file.rawText())
    .join();

export function cutPower(app) {
  everyMmkv(app).forEach((file) => file.cutPower());
  app.restart();
}

/** Flips the lowest bit of the first character of `text`, where a file first has it. */
export function flipBitAt(app, name, text) {
  const [key, value] = Object.entries(valuesOf(app, name)).find(([, each]) =>
    each.includes(text)
  );
  mmkvOf(app, name).flipBit(key, value.indexOf(text));
}

/** Cuts the end off every value whose "file:key" holds `part`. */
export function cutShort(app, part, by = 5) {
  for (const [key, value] of app.values)
    if (key.includes(part)) app.values.set(key, value.slice(0, -by));
}

/** Runs `work` with nothing written from one step on. False when it finished before that step. */
export function killAt(app, step, work) {
  let left = step;
  diskOf(app).onStep = () => {
    if (--left < 0) throw new Error('Killed');
  };
  work();
  diskOf(app).onStep = () => {};
  return left < 0;
}
