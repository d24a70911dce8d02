import snapshot from '@test/fixtures/snapshot.json';

import { type Storage } from '../storage/storage';
import { followLiveQuest } from './live-quest';

function setUp() {
  const stored = new Map<string, string>();
  const storage: Storage = {
    open: () => ({
      get: (key) => stored.get(key),
      set: (key, value) => void stored.set(key, value),
      remove: (key) => void stored.delete(key),
      keys: () => [...stored.keys()],
      destroy: () => stored.clear(),
    }),
  };
  const lockScreen: string[] = [];
  const surface = {
    start: jest.fn(async ({ title }) => lockScreen.push(title) > 0),
    end: async () => void lockScreen.splice(0),
  };
  const launch = () => followLiveQuest(surface, storage);
  return { stored, lockScreen, surface, launch, publish: launch() };
}

describe('followLiveQuest', () => {
  it('starts once, however often it is told and the app is launched', async () => {
    const { publish, launch, surface, lockScreen } = setUp();
    await publish(snapshot);
    await publish({ ...snapshot, stampCount: 2 });
    await launch()(snapshot);

    expect(surface.start).toHaveBeenCalledTimes(1);
    expect(lockScreen).toEqual([snapshot.quest.title]);
  });

  it('does not bring back one that was swiped away', async () => {
    const { publish, launch, lockScreen } = setUp();
    await publish(snapshot);
    lockScreen.pop();
    await launch()(snapshot);

    expect(lockScreen).toEqual([]);
  });

  it('starts anew when the same quest is set current again', async () => {
    const { publish, surface, lockScreen } = setUp();
    await publish(snapshot);
    await publish({ ...snapshot, liveUntil: '2027-01-21T22:00:00.000Z' });

    expect(lockScreen).toHaveLength(1);
    expect(surface.start).toHaveBeenLastCalledWith(
      expect.objectContaining({ endsAt: Date.UTC(2027, 0, 21, 22) })
    );
  });

  it('replaces one quest with the next', async () => {
    const { publish, lockScreen } = setUp();
    await publish(snapshot);
    await publish({
      ...snapshot,
      quest: { id: 'mine', title: 'Your own quest', difficulty: 1 },
    });

    expect(lockScreen).toEqual(['Your own quest']);
  });

  it.each([{ liveUntil: null }, { quest: null }])(
    'ends, and keeps nothing of the quest, with %o',
    async (change) => {
      const { publish, launch, lockScreen, stored } = setUp();
      await publish(snapshot);
      await launch()({ ...snapshot, ...change });

      expect(lockScreen).toEqual([]);
      expect(stored.size).toBe(0);
    }
  );

  it('tries again after the system has refused', async () => {
    const { publish, surface, lockScreen } = setUp();
    surface.start
      .mockResolvedValueOnce(false)
      .mockRejectedValueOnce(new Error('Not in the foreground'));
    await publish(snapshot);
    await expect(publish(snapshot)).rejects.toThrow('Not in the foreground');
    await publish(snapshot);

    expect(lockScreen).toEqual([snapshot.quest.title]);
  });
});
