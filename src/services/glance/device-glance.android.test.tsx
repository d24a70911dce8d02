import snapshot from '@test/fixtures/snapshot.json';
import { fakeAndroidGlance } from '@test/native/glance-modules';

import { createDeviceGlance } from './device-glance';

function setUp() {
  const native = fakeAndroidGlance();
  expo.modules.DaresayGlance = native;
  return { native, glance: createDeviceGlance() };
}

describe('the glance surfaces on Android', () => {
  it('stale glance: the widget is stamped on the date of the stamp only', async () => {
    const { native, glance } = setUp();
    await glance.publish(snapshot);

    const quest = {
      title: snapshot.quest.title,
      detail: 'Difficulty 2',
      link: 'daresay://quest/ask-for-the-other-table',
    };
    expect(JSON.parse(native.updateWidget.mock.lastCall[0])).toEqual({
      byDate: {
        '2027-01-21': {
          ...quest,
          stamps: 'Stamped today · 1 stamp',
          stampedToday: true,
        },
      },
      otherwise: { ...quest, stamps: '1 stamp', stampedToday: false },
    });
  });

  it('posts the ongoing notification once, with its end', async () => {
    const { native, glance } = setUp();
    await glance.publish(snapshot);
    await glance.publish(snapshot);

    expect(native.showOngoing.mock.calls.flat()).toEqual([
      {
        title: snapshot.quest.title,
        detail: 'Difficulty 2',
        link: 'daresay://quest/ask-for-the-other-table',
        action: 'Log attempt',
        actionLink: 'daresay://quick-log',
        endsAt: Date.UTC(2027, 0, 21, 20),
      },
    ]);
  });

  it('takes the notification down though the widget fails', async () => {
    const { native, glance } = setUp();
    await glance.publish(snapshot);
    native.hideOngoing.mockClear();
    native.updateWidget.mockRejectedValue(new Error('No launcher'));

    await glance.publish({ ...snapshot, liveUntil: null });
    expect(native.hideOngoing).toHaveBeenCalledTimes(1);
  });
});
