import { unlessFails } from '@/store/succeeds';

// Longer than the gap in a double tap, and than a screen takes to slide in.
const QUIET_MS = 400;
// A frame can be drawn, and a touch noticed, between two tasks.
const GAP_MS = 16;

/** Returns true to be run again. */
type Task = () => boolean | void;

const tasks = new Set<Task>();
let timer: ReturnType<typeof setTimeout> | undefined;

function runNextAfter(ms: number): void {
  clearTimeout(timer);
  const [task] = tasks;
  if (!task) return;
  timer = setTimeout(() => {
    // Whatever needs a failed task's work does it again, where the failure can be shown.
    if (!unlessFails(task)) tasks.delete(task);
    runNextAfter(GAP_MS);
  }, ms);
}

/** Keeps idle work out of the way of what the person is doing. */
export const holdIdleWork = (): void => runNextAfter(QUIET_MS);

/** Runs the tasks in order, one at a time, while the screen is left alone. Returns the way to cancel. */
export function whenIdle(...added: Task[]): () => void {
  added.forEach((task) => tasks.add(task));
  holdIdleWork();
  return () => {
    added.forEach((task) => tasks.delete(task));
    holdIdleWork();
  };
}
