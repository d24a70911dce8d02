import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Button } from './button';
import { LinkCard } from './card';
import { Checkbox } from './checkbox';
import { Choices, optionsOf } from './choices';
import { IconButton } from './icon';
import { SettingRow, SwitchRow } from './setting-row';

const nothing = () => {};
const nativeProps = (role, name) => screen.getByRole(role, { name }).props;

it.each([
  ['Button', Button],
  ['IconButton', IconButton],
  ['SettingRow', SettingRow],
])('%s tells the phone when it is no longer disabled', (_, Control) => {
  const props = { label: 'Log it', name: 'x', icon: 'x', onPress: nothing };
  render(<Control {...props} disabled />);
  expect(nativeProps('button').accessibilityState.disabled).toBe(true);
  screen.rerender(<Control {...props} />);
  expect(nativeProps('button').accessibilityState.disabled).toBe(false);
});

it('a button that was busy gives the phone its label to say instead', () => {
  render(<Button label="Export" busy onPress={nothing} />);
  expect(screen.getByRole('button')).toBeBusy();
  screen.rerender(<Button label="Export" onPress={nothing} />);
  expect(nativeProps('button')).toMatchObject({
    accessibilityLabel: 'Export',
    accessibilityState: { busy: false, disabled: false },
  });
});

it('an unlocked row blanks the label that Android would go on reading', () => {
  render(<LinkCard aria-label="Ask them out, locked" onPress={nothing} />);
  screen.rerender(<LinkCard onPress={nothing} />);
  expect(nativeProps('button').accessibilityLabel).toBe(
    Platform.select({ android: '', ios: undefined })
  );
});

it.each([
  [
    'checkbox',
    'checked',
    (on) => <Checkbox label="A" checked={on} onPress={nothing} />,
  ],
  [
    'switch',
    'checked',
    (on) => <SwitchRow icon="x" label="A" on={on} onChange={nothing} />,
  ],
  [
    'radio',
    'checked',
    (on) => <Choices options={optionsOf(['A'])} value={on && 'A'} />,
  ],
  [
    'tab',
    'selected',
    (on) => <Choices kind="tab" options={optionsOf(['A'])} value={on && 'A'} />,
  ],
])(
  'a %s says that it is %s, and then that it is not',
  (role, state, control) => {
    render(control(true));
    expect(nativeProps(role).accessibilityState[state]).toBe(true);
    screen.rerender(control(false));
    expect(nativeProps(role).accessibilityState[state]).toBe(false);
  }
);

it('a tab is called one where the phone has no such role', () => {
  render(<Choices kind="tab" options={optionsOf(['Mine'])} />);
  expect(nativeProps('tab').accessibilityValue.text).toBe(
    Platform.select({ ios: 'tab', android: undefined })
  );
});
