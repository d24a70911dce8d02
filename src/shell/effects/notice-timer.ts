import { type AppStore } from '@/store/app-store';

/** Takes a notice away once there has been time to read it, on whatever screen. */
export function expireNotices({ actions, state }: AppStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = state.subscribe(({ notice }, before) => {
    if (notice === before.notice) return;
    clearTimeout(timer);
    if (notice)
      timer = setTimeout(
        actions.dismissNotice,
        notice.isError ? 12_000 : 4_000
      );
  });
  return () => {
    clearTimeout(timer);
    stop();
  };
}
