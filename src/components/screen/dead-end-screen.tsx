import { type ComponentProps, type ReactNode } from 'react';

import { Button, EmptyState } from '@/components/ui';

import { goToToday } from './navigation';
import { Screen } from './screen';

/** Says why there is nothing here, and offers the way back. */
export function DeadEndScreen(
  props: ComponentProps<typeof EmptyState>
): ReactNode {
  return (
    <Screen footer={<Button label="Back to Today" onPress={goToToday} />}>
      <EmptyState {...props} />
    </Screen>
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <DeadEndScreen
      icon="map"
      title="Not found"
      body="That may have been deleted, or the link is mistyped. Your journal is as you left it."
    />
  );
}
