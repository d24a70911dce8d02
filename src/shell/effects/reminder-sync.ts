import { planReminders, staleReminders } from '@/domain/glance/reminders';
import { type AppStore } from '@/store/app-store';
import { oneAtATime } from '@/store/one-at-a-time';

/** Makes what the system has scheduled, and what it shows, match the journal. */
export function reminderSync({
  services,
  state,
}: AppStore): () => Promise<void> {
  const { notifier, clock } = services;
  // Empty at start, so each launch schedules anew for the zone that it finds.
  const scheduledFor = new Map<string, number>();

  /** Tells whether the system took every change. */
  async function reschedule(): Promise<boolean> {
    const permission = await notifier.getPermission();
    state.setState({ permission });
    const existing = await notifier.scheduledIds();

    const { journal, status } = state.getState();
    if (status !== 'open') return true;
    const plan =
      permission === 'granted' ? planReminders(journal, clock.now()) : [];

    const results = await Promise.allSettled([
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
    return results.every((result) => result.status === 'fulfilled');
  }

  async function dismissStale(): Promise<void> {
    const trayIds = await notifier.trayIds();
    const { journal, today } = state.getState();
    await Promise.all(
      staleReminders(journal, today, trayIds).map((id) => notifier.dismiss(id))
    );
  }

  return oneAtATime(async () => {
    const isScheduled = await reschedule().catch(() => false);
    state.setState({ hasSchedulingFailed: !isScheduled });
    await dismissStale();
  });
}
