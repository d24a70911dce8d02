import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { Button } from '@/components/ui';
import { OWN_ASK_LABEL } from '@/domain/words/labels';

export function OwnAskButton(): ReactNode {
  return (
    <Button
      variant="outline"
      icon="plus"
      label={OWN_ASK_LABEL}
      onPress={() => router.navigate('/ask')}
    />
  );
}
