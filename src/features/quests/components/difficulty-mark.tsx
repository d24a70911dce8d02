import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Caption } from '@/components/ui';
import { DIFFICULTIES, type Difficulty } from '@/domain/journal/model';

export function DifficultyMark({ level }: { level: Difficulty }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="flex-row items-end gap-0.5">
        {DIFFICULTIES.map((step) => (
          <View
            key={step}
            className={`w-1 rounded-[1px] ${step <= level ? 'bg-cream' : 'bg-line/60'}`}
            style={{ height: 3 + step * 2 }}
          />
        ))}
      </View>
      <Caption>{`Difficulty ${level}`}</Caption>
    </View>
  );
}
