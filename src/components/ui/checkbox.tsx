import { type ReactNode } from 'react';

import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

type Props = { label: string; checked: boolean; onPress: () => void };

export function Checkbox({ label, checked, onPress }: Props): ReactNode {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 rounded-xl bg-quiet px-4 py-2 active:opacity-70"
    >
      <Icon
        name={checked ? 'check-square' : 'square'}
        color={checked ? 'happened' : 'muted'}
      />
      <Text className="flex-1">{label}</Text>
    </Tappable>
  );
}
