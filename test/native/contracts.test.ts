import { readFileSync } from 'node:fs';
import path from 'node:path';

import record from '@test/fixtures/inbox-record.json';
import snapshot from '@test/fixtures/snapshot.json';

import { ROOT } from './autolinking';
import { fakeAndroidGlance, fakeIosGlance } from './glance-modules';

// No compiler sees both sides of these boundaries, so their names are compared as text.
const namesIn = (file: string, pattern: RegExp) =>
  new Set(readFileSync(path.join(ROOT, file), 'utf8').match(pattern));
const keysOf = (value: object) => new Set(Object.keys(value));

const PROPERTY = /(?<=^ +let )\w+(?=:)/gm;
const FUNCTION = /(?<=AsyncFunction\S*\(")\w+/g;

describe('Swift and the fixtures', () => {
  it('agree on the fields of an inbox record', () => {
    expect(
      namesIn('targets/watch/_shared/InboxRecord.swift', PROPERTY)
    ).toEqual(keysOf(record));
  });

  it('agree on the fields of the snapshot', () => {
    const { liveUntil, ...readBySwift } = snapshot;
    expect(namesIn('targets/watch/_shared/Snapshot.swift', PROPERTY)).toEqual(
      keysOf({ ...readBySwift, ...snapshot.quest })
    );
  });
});

describe('the glance module has the functions of its stand-in', () => {
  it('in Swift', () => {
    const { addListener, ...functions } = fakeIosGlance();
    expect(
      namesIn('modules/daresay-glance/ios/DaresayGlanceModule.swift', FUNCTION)
    ).toEqual(keysOf(functions));
  });

  it('in Kotlin', () => {
    expect(
      namesIn(
        'modules/daresay-glance/android/src/main/java/app/daresay/glance/DaresayGlanceModule.kt',
        FUNCTION
      )
    ).toEqual(keysOf(fakeAndroidGlance()));
  });
});
