import { type AppStore } from '@/store/app-store';

/** Takes a toast away once there has been time to read it, on whatever screen. */
export function expireToasts({ actions, state }: AppStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = state.subscribe(({ toast }, before) => {
    if (toast === before.toast) return;
    clearTimeout(timer);
    if (toast && !toast.staysUntilDismissed)
      timer = setTimeout(actions.dismissToast, toast.isError ? 12_000 : 4_000);
  });
  return () => {
    clearTimeout(timer);
    stop();
  };
}
