import { instant } from '@/domain/dates';
import { takeSnapshot } from '@/domain/snapshot';
import { type AppStore } from '@/store/app-store';
import { inTurn } from '@/store/in-turn';

type SnapshotSync = {
  /** Sends the snapshot to the glance surfaces, if it has changed. */
  publish(): Promise<void>;
  /** Has the next one sent even if it is the same. */
  forget(): void;
};

export function snapshotSync({ services, state }: AppStore): SnapshotSync {
  let published: string | undefined;
  return {
    publish: inTurn(async () => {
      if (state.getState().condition !== 'whole') return;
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
