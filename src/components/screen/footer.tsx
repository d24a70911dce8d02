import { type ReactNode } from 'react';
import { View } from 'react-native';

import { useHasSettled } from './use-has-settled';

type Props = { onHeight?: (height: number) => void; children: ReactNode };

/** Every screen's main button is in the same place, so a double tap must not carry through to the next. */
export function Footer({ onHeight, children }: Props): ReactNode {
  const hasSettled = useHasSettled();
  return (
    <View
      className={`gap-2 bg-night px-4 pb-3 pt-2 ${hasSettled ? '' : 'pointer-events-none'}`}
      onLayout={(event) => onHeight?.(event.nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}
