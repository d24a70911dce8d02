/**
 * Has each fake answer for the native module of its name. `expo.modules` would
 * not do: jest-expo prefers a package's own mock to it, and those never fail.
 */
export function installModules(modules) {
  const core = jest.requireMock('expo-modules-core');
  for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const original = core[lookUp];
    core[lookUp] = (name) => modules[name] ?? original(name);
  }
}

/** A native module that can send events, by `emit`. */
export const withEvents = (functions) =>
  Object.assign(new expo.NativeModule(), functions);
