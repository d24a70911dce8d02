import { type ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useAcceptTap } from './double-tap-guard';

type Props = PressableProps & {
  /** Takes each of several quick taps, as a pager's arrow does. */
  repeatable?: boolean;
};

/** Everything that takes a tap is built on this, so that a double tap acts once. */
export function Tappable({
  onPress,
  disabled,
  repeatable = false,
  ...props
}: Props): ReactNode {
  const acceptTap = useAcceptTap();
  return (
    <Pressable
      {...props}
      // Android enables a view again only when it is told `false`.
      disabled={disabled ?? false}
      onPress={(event) => {
        if (acceptTap(event, repeatable)) onPress?.(event);
      }}
    />
  );
}
