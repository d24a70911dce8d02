import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useServices } from '@/store/hooks';

/** What the app switcher shows in place of the journal. */
export function PrivacyCover(): ReactNode {
  const { lifecycle } = useServices();
  const [inFront, setInFront] = useState(true);
  useEffect(() => lifecycle.onChange(setInFront), [lifecycle]);
  if (inFront) return null;
  return (
    <View
      testID="privacy-cover"
      className="absolute inset-0 items-center justify-center bg-night"
    >
      <Text variant="title">Daresay</Text>
    </View>
  );
}
