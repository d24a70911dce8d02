import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type Props = {
  icon: IconName;
  title: string;
  body: string;
  children?: ReactNode;
};

export function EmptyState({ icon, title, body, children }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-6 roomy:py-12">
      <View className="mb-2 size-16 items-center justify-center rounded-full bg-quiet">
        <Icon name={icon} color="earned" size={28} />
      </View>
      <Text role="heading" variant="display" className="max-w-full text-center">
        {title}
      </Text>
      <Text tone="muted" className="mb-2 max-w-full text-center">
        {body}
      </Text>
      {children}
    </View>
  );
}
