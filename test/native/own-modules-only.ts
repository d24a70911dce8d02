import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { linkedPackages } from './autolinking';

/** All the Swift or Kotlin of the Expo packages that a build would link. */
function linkedSource(platform: string): string {
  const extension = platform === 'ios' ? '.swift' : '.kt';
  return linkedPackages(platform)
    .flatMap(({ pods = [], projects = [] }) => [
      ...pods.map((pod) => pod.podspecDir),
      ...projects.map((project) => project.sourceDir),
    ])
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((file) => file.endsWith(extension))
        .map((file) => readFileSync(path.join(folder, file), 'utf8'))
    )
    .join('\n');
}

/**
 * jest-expo stands in for the modules of both platforms at once. This takes away
 * each Expo module and view that the given platform's native code does not name.
 */
export function keepOwnModulesOnly(platform: string): void {
  const source = linkedSource(platform);
  const hasModule = (name: string) => source.includes(`Name("${name}")`);
  const missing = (name: string) => {
    throw new Error(`${name} has no native side on ${platform}`);
  };
  const core = jest.requireMock('expo-modules-core');
  const standIns = { ...core };

  core.requireOptionalNativeModule = (name: string) =>
    hasModule(name) ? standIns.requireOptionalNativeModule(name) : null;
  core.requireNativeModule = (name: string) =>
    hasModule(name) ? standIns.requireNativeModule(name) : missing(name);
  core.requireNativeViewManager = (name: string, view = name) =>
    hasModule(name) && source.includes(view)
      ? standIns.requireNativeViewManager(name, view)
      : missing(view);
}
