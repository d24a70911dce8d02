import { type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './icon';
import { Heading } from './text';

type Props = {
  title: string;
  /** What is paged through, such as "month". */
  unit: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (by: -1 | 1) => void;
};

export function Pager({ title, unit, onStep, ...can }: Props): ReactNode {
  return (
    <View className="flex-row items-center">
      <IconButton
        name="chevron-left"
        label={`Previous ${unit}`}
        disabled={!can.hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Heading aria-live="polite" className="flex-1 text-center">
        {title}
      </Heading>
      <IconButton
        name="chevron-right"
        label={`Next ${unit}`}
        disabled={!can.hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
