import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';

const LOOKS = {
  plain: { ground: 'bg-lagoon', color: 'happened' },
  bright: { ground: 'bg-lagoon', color: 'earned' },
  done: { ground: 'bg-earned', color: 'ink' },
  dim: { ground: 'bg-card', color: 'muted' },
} as const;

type Props = { name: IconName; look?: keyof typeof LOOKS };

/** An icon on a disc, at the head of a row. */
export function Glyph({ name, look = 'plain' }: Props): ReactNode {
  const { ground, color } = LOOKS[look];
  return (
    <View
      className={`size-9 items-center justify-center rounded-full roomy:size-10 ${ground}`}
    >
      <Icon name={name} color={color} size={18} />
    </View>
  );
}
