import { type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { merged, tv } from './variants';

const spread = merged(
  tv({
    base: 'flex-row flex-wrap items-center justify-between gap-x-3',
  })
);

/** Children at either end of a line, wrapping when the text is large. */
export function Spread({ className, ...props }: ViewProps): ReactNode {
  return <View className={spread({ className })} {...props} />;
}
