import { type OngoingQuest } from '../../modules/daresay-glance';

type Entry = { timestamp: number; props: object };

/** modules/daresay-glance as Swift defines it. */
export function fakeIosGlance() {
  return {
    storeSnapshot: jest.fn(async (_json: string) => {}),
    sendToWatch: jest.fn(async (_json: string) => {}),
    getWatchState: jest.fn(async () => ({
      supported: true,
      paired: false,
      installed: false,
    })),
    readInbox: jest.fn(async () => [] as { name: string; text: string }[]),
    removeFromInbox: jest.fn(async (_name: string) => {}),
    setAside: jest.fn(async (_name: string) => {}),
    clearInbox: jest.fn(async () => {}),
    addListener: jest.fn((_event: string, _listener: () => void) => ({
      remove: jest.fn(),
    })),
  };
}

/** modules/daresay-glance as Kotlin defines it. */
export function fakeAndroidGlance() {
  return {
    updateWidget: jest.fn(async (_facesJson: string) => {}),
    showOngoing: jest.fn(async (_quest: OngoingQuest) => true),
    hideOngoing: jest.fn(async () => {}),
  };
}

class FakeActivity {
  /** One that iOS has ended is still on the lock screen. One that is dismissed is not. */
  state: 'active' | 'ended' | 'dismissed' = 'active';

  constructor(
    readonly props: string,
    readonly url: string,
    readonly staleDate: number
  ) {}

  async end(policy: string) {
    if (this.state === 'dismissed') throw new Error('Activity not found');
    this.state = policy === 'immediate' ? 'dismissed' : 'ended';
  }
}

/** The iOS side of expo-widgets, and what has been handed to it. */
export function fakeWidgets() {
  const received = {
    layouts: {} as Record<string, string>,
    timeline: [] as Entry[],
    activities: [] as FakeActivity[],
    allowsActivities: true,
  };

  class Layout {
    constructor(name: string, layout: string) {
      received.layouts[name] = layout;
    }
  }

  class Widget extends Layout {
    updateTimeline(entries: Entry[]) {
      received.timeline = entries;
    }
  }

  class LiveActivityFactory extends Layout {
    start(props: string, url: string, staleDate: number) {
      if (!received.allowsActivities) throw new Error('Activities are off');
      const activity = new FakeActivity(props, url, staleDate);
      received.activities.push(activity);
      return activity;
    }

    getInstances() {
      return received.activities.filter(({ state }) => state === 'active');
    }
  }

  return { received, native: { Widget, LiveActivityFactory } };
}
