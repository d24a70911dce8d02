import { type AppStore } from '@/store/app-store';
import { succeeds } from '@/store/succeeds';

import { countAhead } from './count-ahead';
import { watchMidnight } from './midnight';
import { reminderSync } from './reminder-sync';
import { snapshotSync } from './snapshot-sync';
import { expireToasts } from './toast-timer';

// Long enough for the tap that caused a change to be painted first.
const SETTLE_MS = 100;

/** Starts all that follows the store and the phone. Returns the way to stop. */
export function startEffects(store: AppStore): () => void {
  const { actions, services, state } = store;
  const reminders = reminderSync(store);
  const snapshot = snapshotSync(store);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function followJournal(): void {
    clearTimeout(timer);
    actions.flush();
    void reminders();
    void snapshot.publish();
  }

  function catchUp(): void {
    void actions.drainInbox();
    followJournal();
  }

  function catchUpSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(catchUp, SETTLE_MS);
  }

  function arrive(): void {
    actions.beginVisit();
    snapshot.forget();
    void actions.refreshPurchases();
    catchUpSoon();
  }

  // Not at each return to the front, when an Android app may still be reading a shared backup.
  const cacheTimer = setTimeout(
    () => succeeds(services.backupFiles.clearCache),
    SETTLE_MS
  );

  const stops = [
    () => clearTimeout(timer),
    () => clearTimeout(cacheTimer),
    watchMidnight(store),
    countAhead(store),
    expireToasts(store),
    services.billing.onReport(actions.takeStoreReport),
    services.glance.onInbox(
      () => void actions.drainInbox().then(followJournal)
    ),
    // Timers stop in the background, so what is waiting runs on the way out.
    services.lifecycle.onChange((inFront) => (inFront ? arrive() : catchUp())),
    state.subscribe((now, before) => {
      // The same snapshot now shows differently: Android's ongoing notification
      // waits for permission, and the iOS widget's midnight moves with the zone.
      const hasPhoneChanged =
        now.permission !== before.permission ||
        now.wallClock !== before.wallClock;
      if (hasPhoneChanged) snapshot.forget();
      if (
        hasPhoneChanged ||
        now.journal !== before.journal ||
        now.packs !== before.packs ||
        (before.hasSchedulingFailed && !now.hasSchedulingFailed)
      ) {
        catchUpSoon();
      }
    }),
  ];
  arrive();
  return () => stops.forEach((stop) => stop());
}
