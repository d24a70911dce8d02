import { instant } from '@/domain/calendar/dates';
import { takeSnapshot } from '@/domain/glance/snapshot';
import { type AppStore } from '@/store/app-store';
import { oneAtATime } from '@/store/one-at-a-time';

type SnapshotSync = {
  /** Sends the snapshot to the glance surfaces, if it has changed. */
  publish(): Promise<void>;
  /** Has the next one sent even if it is the same. */
  forget(): void;
};

export function snapshotSync({ services, state }: AppStore): SnapshotSync {
  let published: string | undefined;
  return {
    publish: oneAtATime(async () => {
      if (state.getState().status !== 'open') return;
      const snapshot = takeSnapshot(
        state.getState(),
        instant(services.clock.now())
      );
      const text = JSON.stringify(snapshot);
      if (text === published) return;
      await services.glance.publish(snapshot);
      published = text;
    }),
    forget: () => (published = undefined),
  };
}
