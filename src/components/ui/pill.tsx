import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export function Pill({ label }: { label: string }): ReactNode {
  return (
    <View className="rounded-full border border-line px-2.5 py-0.5">
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function XpPill({ xp }: { xp: number }): ReactNode {
  return (
    <View className="rounded-full bg-earned px-3 py-1">
      <Text variant="label" tone="ink">{`+${xp} XP`}</Text>
    </View>
  );
}
