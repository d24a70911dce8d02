import { type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { colors } from './colors';
import { useAcceptTap } from './double-tap-guard';
import { merged, tv } from './variants';

const input = merged(
  tv({
    base: 'rounded-xl border border-line bg-input px-3 py-2.5 font-body text-base text-cream outline-none focus:border-happened',
    variants: {
      size: {
        line: 'min-h-12',
        // Capped, so that the caret still fits above the keyboard of a small phone.
        short: 'max-h-36 min-h-19',
        long: 'max-h-48 min-h-36 roomy:max-h-72 roomy:min-h-64',
      },
      invalid: { true: 'border-feared focus:border-feared' },
    },
  })
);

export type InputProps = TextInputProps & {
  label: string;
  size?: 'line' | 'short' | 'long';
  invalid?: boolean;
};

export function Input({
  label,
  size = 'line',
  invalid,
  ...props
}: InputProps): ReactNode {
  const acceptTap = useAcceptTap();
  return (
    <TextInput
      aria-label={label}
      multiline={size !== 'line'}
      textAlignVertical={size === 'line' ? 'center' : 'top'}
      autoComplete="off"
      keyboardAppearance="dark"
      placeholderTextColor={colors.muted}
      cursorColor={colors.happened}
      // The keyboard that this tap raises carries the footer up past the finger.
      onPress={(event) => acceptTap(event, true)}
      className={input({ size, invalid })}
      {...props}
    />
  );
}
