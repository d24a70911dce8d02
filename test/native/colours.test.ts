import { readFileSync } from 'node:fs';
import path from 'node:path';

import palette from '@/components/ui/palette.json';
import { widgetColours } from '@/services/glance/widget-colours';

import { ROOT } from './autolinking';

describe("the widgets' copies of the palette", () => {
  it('match it on iOS', () => {
    expect(palette).toMatchObject(widgetColours);
  });

  it('match it on Android', () => {
    const file =
      'modules/daresay-glance/android/src/main/res/values/colors.xml';
    const colours = readFileSync(path.join(ROOT, file), 'utf8').matchAll(
      /<color name="daresay_(\w+)">(.+)</g
    );
    const pairs = [...colours].map(([, name, value]) => [name, value]);

    expect(pairs).not.toEqual([]);
    expect(palette).toMatchObject(Object.fromEntries(pairs));
  });
});
