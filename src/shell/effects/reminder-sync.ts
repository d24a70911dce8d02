import { planReminders } from '@/domain/glance/reminders';
import { type AppStore } from '@/store/app-store';
import { oneAtATime } from '@/store/one-at-a-time';

/** Makes what the system has scheduled match the plan. */
export function reminderSync(store: AppStore): () => Promise<void> {
  const { notifier, clock } = store.services;
  // Empty at start, so each launch schedules anew for the zone that it finds.
  const scheduledFor = new Map<string, number>();

  return oneAtATime(async () => {
    const permission = await notifier.getPermission();
    store.state.setState({ permission });
    const existing = await notifier.scheduledIds();

    const { journal, status } = store.state.getState();
    if (status !== 'open') return;
    const plan =
      permission === 'granted' ? planReminders(journal, clock.now()) : [];

    await Promise.allSettled([
      ...existing
        .filter((id) => !plan.some((reminder) => reminder.id === id))
        .map((id) => notifier.cancel(id)),
      ...plan
        .filter(
          ({ id, time }) =>
            !existing.includes(id) || scheduledFor.get(id) !== time.getTime()
        )
        .map(async ({ id, time, text }) => {
          await notifier.schedule(id, time, text);
          scheduledFor.set(id, time.getTime());
        }),
    ]);
  });
}
