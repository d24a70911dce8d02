import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text, type Tone } from './text';

type Props = { icon: IconName; tone?: Tone; children: ReactNode };

export function Note({ icon, tone = 'muted', children }: Props): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      <Icon name={icon} color={tone} size={17} className="pt-0.5" />
      <Text tone={tone} className="flex-1">
        {children}
      </Text>
    </View>
  );
}
