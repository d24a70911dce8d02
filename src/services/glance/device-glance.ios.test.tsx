import { runInNewContext } from 'node:vm';

import record from '@test/fixtures/inbox-record.json';
import snapshot from '@test/fixtures/snapshot.json';
import { fakeIosGlance, fakeWidgets } from '@test/native/glance-modules';

import { type Glance } from './glance';

const QUEST_LINK = 'daresay://quest/ask-for-the-other-table';

function setUp() {
  const native = fakeIosGlance();
  const widgets = fakeWidgets();
  Object.assign(expo.modules, {
    DaresayGlance: native,
    ExpoUI: {},
    ExpoWidgets: widgets.native,
  });
  // expo-widgets takes hold of its native module when it is imported.
  jest.resetModules();
  const { createDeviceGlance } = jest.requireActual('./device-glance');
  const glance: Glance = createDeviceGlance();
  return { native, received: widgets.received, glance };
}

/**
 * Runs a layout as the widget extension does: from the text that Babel made of
 * it, with nothing in scope but `@expo/ui` and a JSX runtime.
 */
function draw(layout: string, props: object, environment: object): string {
  const element = (type: string, attributes: object) => ({ type, attributes });
  const views = Object.keys(jest.requireActual('@expo/ui/swift-ui'));
  const render = runInNewContext(`(${layout})`, {
    ...Object.fromEntries(views.map((name) => [name, name])),
    ...jest.requireActual('@expo/ui/swift-ui/modifiers'),
    _jsx: element,
    _jsxs: element,
  });
  return JSON.stringify(render(props, environment));
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-21T12:30') }));
afterEach(() => jest.useRealTimers());

describe.each([
  { widgetFamily: 'systemSmall', widgetRenderingMode: 'fullColor' },
  { widgetFamily: 'accessoryRectangular', widgetRenderingMode: 'vibrant' },
])('the $widgetFamily widget', (environment) => {
  async function drawTimeline(change = {}) {
    const { glance, received } = setUp();
    await glance.publish({ ...snapshot, ...change });
    return received.timeline.map(({ timestamp, props }) => ({
      from: new Date(timestamp),
      drawn: draw(received.layouts.QuestWidget, props, environment),
    }));
  }

  it('shows the quest and opens it', async () => {
    const [{ drawn }] = await drawTimeline();
    expect(drawn).toContain(snapshot.quest.title);
    expect(drawn).toContain(`"url":"${QUEST_LINK}"`);
  });

  it('stale glance: loses "Stamped today" at midnight', async () => {
    const [today, tomorrow] = await drawTimeline();
    expect(today.drawn).toContain('"Stamped today · 1 stamp"');
    expect(tomorrow.from).toEqual(new Date('2027-01-22T00:00'));
    expect(tomorrow.drawn).toContain('"1 stamp"');
    expect(tomorrow.drawn).not.toContain('checkmark');
  });

  it('opens Today when there is no current quest', async () => {
    const [{ drawn }] = await drawTimeline({ quest: null });
    expect(drawn).toContain('No current quest');
    expect(drawn).toContain('"url":"daresay://"');
  });
});

describe('the live activity', () => {
  it('starts once, with its link and stale date', async () => {
    const { glance, received } = setUp();
    await glance.publish(snapshot);
    await glance.publish(snapshot);

    expect(received.activities).toMatchObject([
      {
        state: 'active',
        url: QUEST_LINK,
        staleDate: Date.UTC(2027, 0, 21, 19, 50),
      },
    ]);
  });

  it('shows the quest until it is stale', async () => {
    const { glance, received } = setUp();
    await glance.publish(snapshot);
    const props = JSON.parse(received.activities[0].props);
    const drawn = (isStale: boolean) =>
      draw(received.layouts.QuestActivity, props, { isStale });

    expect(drawn(false)).toContain(snapshot.quest.title);
    expect(drawn(false)).toContain('"destination":"daresay://quick-log"');
    expect(drawn(true)).not.toContain(snapshot.quest.title);
  });

  it('leaves the lock screen at once, though iOS has ended it first', async () => {
    const { glance, received } = setUp();
    await glance.publish(snapshot);
    received.activities[0].state = 'ended';
    await glance.publish({ ...snapshot, liveUntil: null });

    expect(received.activities).toMatchObject([{ state: 'dismissed' }]);
  });

  it('is ended by a later launch of the app', async () => {
    const first = setUp();
    await first.glance.publish(snapshot);
    const { glance, received } = setUp();
    received.activities = first.received.activities;
    await glance.publish({ ...snapshot, liveUntil: null });

    expect(received.activities).toMatchObject([{ state: 'dismissed' }]);
  });
});

describe('the watch and the shortcuts', () => {
  it('get the snapshot whatever else fails', async () => {
    const { glance, native, received } = setUp();
    received.allowsActivities = false;
    native.storeSnapshot.mockImplementation(() => {
      throw new Error('Disk full');
    });
    await glance.publish(snapshot);

    expect(JSON.parse(native.storeSnapshot.mock.lastCall[0])).toEqual(snapshot);
    expect(JSON.parse(native.sendToWatch.mock.lastCall[0])).toEqual(snapshot);
  });

  it('reach the app through the inbox', async () => {
    const { glance, native } = setUp();
    const files = [{ name: 'good.json', text: JSON.stringify(record) }];
    native.readInbox.mockResolvedValue(files);

    expect(await glance.readInbox()).toEqual(files);
    await glance.acknowledge('good.json');
    await glance.setAside('bad.json');
    await glance.clearInbox();

    expect(native.removeFromInbox.mock.calls).toEqual([['good.json']]);
    expect(native.setAside.mock.calls).toEqual([['bad.json']]);
    expect(native.clearInbox).toHaveBeenCalledTimes(1);
  });

  it('are heard until the app stops listening', () => {
    const { glance, native } = setUp();
    const listener = jest.fn();
    glance.onInbox(listener)();

    expect(native.addListener.mock.calls).toEqual([['onInbox', listener]]);
    expect(native.addListener.mock.results[0].value.remove).toHaveBeenCalled();
  });

  it.each([
    ['unsupported', { supported: false, paired: false, installed: false }],
    ['unpaired', { supported: true, paired: false, installed: false }],
    ['notInstalled', { supported: true, paired: true, installed: false }],
    ['ready', { supported: true, paired: true, installed: true }],
  ])('report the watch as %s', async (status, state) => {
    const { glance, native } = setUp();
    native.getWatchState.mockResolvedValue(state);
    expect(await glance.getWatchStatus()).toBe(status);
  });
});
