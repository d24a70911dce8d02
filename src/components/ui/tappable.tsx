import { type ReactNode } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

import { useAcceptTap } from './double-tap-guard';

const NO_LABEL = Platform.OS === 'android' ? '' : undefined;

type Props = PressableProps & {
  /** Takes each of several quick taps, as a pager's arrow does. */
  repeatable?: boolean;
};

/** Everything that takes a tap is built on this, so that a double tap acts once. */
export function Tappable({
  onPress,
  disabled,
  'aria-label': label,
  repeatable = false,
  ...props
}: Props): ReactNode {
  const acceptTap = useAcceptTap();
  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would read one as plain words.
      aria-valuetext={
        Platform.OS === 'ios' && props.role === 'tab' ? 'tab' : undefined
      }
      {...props}
      // Android keeps the last state and label that it was given, so neither may go missing.
      disabled={disabled ?? false}
      aria-label={label ?? NO_LABEL}
      onPress={(event) => {
        if (acceptTap(event, repeatable)) onPress?.(event);
      }}
    />
  );
}
