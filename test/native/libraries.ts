import 'react-native-gesture-handler/jestSetup';

// Under Jest, MMKV keeps to memory and never calls Nitro, but still imports it.
jest.mock('react-native-nitro-modules', () => ({}));

// The stand-ins that these libraries ship for Jest.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/src/mock')
);
