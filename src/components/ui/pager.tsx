import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from './icon';
import { Heading } from './text';
import { useAnnouncement } from './use-announcement';

type Props = {
  title: string;
  /** What is paged through, such as "month". */
  unit: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (by: -1 | 1) => void;
};

export function Pager({ title, unit, onStep, ...can }: Props): ReactNode {
  const [hasStepped, setHasStepped] = useState(false);
  useAnnouncement(hasStepped ? title : undefined);

  function step(by: -1 | 1): void {
    setHasStepped(true);
    onStep(by);
  }

  return (
    <View className="flex-row items-center">
      <IconButton
        repeatable
        name="chevron-left"
        label={`Previous ${unit}`}
        disabled={!can.hasPrevious}
        onPress={() => step(-1)}
      />
      <Heading className="flex-1 text-center">{title}</Heading>
      <IconButton
        repeatable
        name="chevron-right"
        label={`Next ${unit}`}
        disabled={!can.hasNext}
        onPress={() => step(1)}
      />
    </View>
  );
}
