import { type ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Everything that takes a tap is built on this. */
export function Tappable(props: PressableProps): ReactNode {
  return <Pressable {...props} />;
}
