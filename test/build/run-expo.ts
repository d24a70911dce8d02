import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI offline, and throws with its output when it fails. */
export function runExpo(args: string[], cwd: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio: 'pipe',
    env: {
      ...process.env,
      // Under Jest's values, Babel and Metro would build for a test run.
      NODE_ENV: undefined,
      JEST_WORKER_ID: undefined,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}
