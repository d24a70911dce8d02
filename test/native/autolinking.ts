import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

export type LinkedPackage = {
  packageName: string;
  pods?: { podspecDir: string }[];
  projects?: { sourceDir: string }[];
};

/** The Expo packages and local modules that a native build would link. */
export function linkedPackages(platform: string): LinkedPackage[] {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/autolinking'),
      'resolve',
      '--json',
      '--platform',
      platform === 'ios' ? 'apple' : platform,
    ],
    { cwd: ROOT, encoding: 'utf8' }
  );
  return JSON.parse(output).modules;
}
