import { type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Button, Caption, Card, Icon } from '@/components/ui';
import { useActions, useAppState } from '@/store/hooks';

/** Stays beside the current quest until the person has seen it once. */
export function LockScreenNotice(): ReactNode {
  const { acknowledgeLockScreen, askToNotify } = useActions();
  if (useAppState((state) => state.journal.device.toldOfLockScreen))
    return null;

  function acknowledge(): void {
    // On Android the lock screen shows it as a notification, which needs permission.
    if (acknowledgeLockScreen() && Platform.OS === 'android')
      void askToNotify();
  }

  return (
    <Card className="flex-row flex-wrap items-center gap-x-3 py-2">
      <Icon name="smartphone" color="muted" />
      <View className="min-w-36 flex-1">
        <Caption>
          Your current quest shows on your lock screen. Your own words never do.
        </Caption>
      </View>
      <Button variant="link" label="Got it" onPress={acknowledge} />
    </Card>
  );
}
