import { spawnSync } from 'node:child_process';

/** Runs the Expo CLI offline and returns its warnings. Throws with its output when it fails. */
export function runExpo(
  args: string[],
  cwd: string,
  env: Record<string, string | undefined> = {}
): string {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    {
      cwd,
      encoding: 'utf8',
      env: {
        ...process.env,
        // Under Jest's values, Babel and Metro would build for a test run.
        NODE_ENV: undefined,
        JEST_WORKER_ID: undefined,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...env,
      },
    }
  );
  if (status !== 0) throw new Error(stdout + stderr);
  return stderr;
}
