import { readFileSync } from 'node:fs';
import path from 'node:path';

import record from '@test/fixtures/inbox-record.json';
import snapshot from '@test/fixtures/snapshot.json';

import { OUTCOMES, SOURCES } from '@/domain/journal/model';
import { OUTCOME_LABELS } from '@/domain/words/labels';
import { ongoingQuest } from '@/services/glance/live-quest';
import { widgetFaces } from '@/services/glance/widget-faces';

import { ROOT } from './autolinking';
import { fakeAndroidGlance, fakeIosGlance } from './glance-modules';

const SHARED = 'targets/watch/_shared';
const IOS = 'modules/daresay-glance/ios';
const ANDROID =
  'modules/daresay-glance/android/src/main/java/app/daresay/glance';

// No compiler sees both sides of these boundaries, so they are compared as text.
const read = (file: string) => readFileSync(path.join(ROOT, file), 'utf8');
const namesIn = (file: string, pattern: RegExp) =>
  new Set(read(file).match(pattern));
/** A name with no value stands for itself, as a case of a Swift enum does. */
const pairsIn = (file: string, pattern: RegExp) =>
  Object.fromEntries(
    [...read(file).matchAll(pattern)].map(([, name, value]) => [
      name,
      value ?? name,
    ])
  );
const keysOf = (value: object) => new Set(Object.keys(value));

const PROPERTY = /^ +let (\w+): (\S+)$/gm;
const CASE = /^ +case (\w+)(?: = "(.*)")?$/gm;
const FUNCTION = /(?<=AsyncFunction\S*\(")\w+/g;

describe('an inbox record in Swift', () => {
  const outcomes = pairsIn(`${SHARED}/Outcome.swift`, CASE);

  it('has the fields of the fixture', () => {
    expect(keysOf(pairsIn(`${SHARED}/InboxRecord.swift`, PROPERTY))).toEqual(
      keysOf(record)
    );
  });

  it("has the journal's outcomes", () => {
    expect(Object.values(outcomes)).toEqual(OUTCOMES);
  });

  it('gives each outcome the label that the app does', () => {
    const labels = pairsIn(`${SHARED}/Outcome.swift`, /\.(\w+): "(.+)"/g);
    expect(
      Object.entries(outcomes).map(([name, value]) => [value, labels[name]])
    ).toEqual(Object.entries(OUTCOME_LABELS));
  });

  it('has every source but the phone', () => {
    expect(Object.values(pairsIn(`${SHARED}/InboxRecord.swift`, CASE))).toEqual(
      SOURCES.filter((source) => source !== 'phone')
    );
  });
});

describe('the snapshot in Swift', () => {
  const types = pairsIn(`${SHARED}/Snapshot.swift`, PROPERTY);

  it('has the fields of the fixture', () => {
    const { liveUntil, ...readBySwift } = snapshot;
    expect(keysOf(types)).toEqual(
      keysOf({ ...readBySwift, ...snapshot.quest })
    );
  });

  it('has their types, and takes the nulls of an empty journal', () => {
    expect(types).toEqual({
      quest: 'Quest?',
      id: 'String',
      title: 'String',
      difficulty: 'Int',
      stampCount: 'Int',
      lastStampDate: 'String?',
    });
  });
});

describe('the watch and the phone', () => {
  const PHONE = `${IOS}/WatchLink.swift`;
  const WATCH = 'targets/watch/PhoneLink.swift';

  it.each([
    [PHONE, WATCH],
    [WATCH, PHONE],
  ])('%s reads every key that %s sends', (receiver, sender) => {
    const sent = read(sender)
      .match(/\["\w+": .*\]/g)
      .flatMap((dictionary) => dictionary.match(/\w+(?=":)/g));
    expect([...namesIn(receiver, /(?<=\w\[")\w+(?="\])/g)]).toEqual(
      expect.arrayContaining(sent)
    );
  });
});

describe('Kotlin', () => {
  it("reads the widget's faces by their keys", () => {
    const faces = widgetFaces(snapshot);
    const keys = ['WidgetFaces', 'QuestWidgetProvider'].flatMap((name) => [
      ...namesIn(`${ANDROID}/${name}.kt`, /(?<=faces?\??\.get\w+\(")\w+/g),
    ]);
    expect(new Set(keys)).toEqual(keysOf({ ...faces, ...faces.otherwise }));
  });

  it('has the fields of the ongoing quest', () => {
    expect(
      namesIn(`${ANDROID}/OngoingQuest.kt`, /(?<=@Field var )\w+/g)
    ).toEqual(keysOf(ongoingQuest(snapshot)));
  });
});

describe('the glance module has the functions of its stand-in', () => {
  it('in Swift', () => {
    const { addListener, ...functions } = fakeIosGlance();
    expect(namesIn(`${IOS}/DaresayGlanceModule.swift`, FUNCTION)).toEqual(
      keysOf(functions)
    );
  });

  it('in Kotlin', () => {
    expect(namesIn(`${ANDROID}/DaresayGlanceModule.kt`, FUNCTION)).toEqual(
      keysOf(fakeAndroidGlance())
    );
  });
});
