import { act } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

/** Presses Android's Back, and says whether that left the app. */
export function pressBack() {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockReset();
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  return exit.mock.calls.length > 0 ? 'left' : 'stayed';
}
