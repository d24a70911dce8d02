import { type ReactNode } from 'react';

import { DeadEndScreen } from '@/components/screen';
import { OwnAskButton } from '@/features/quests';

export function NoCurrentQuest(): ReactNode {
  return (
    <DeadEndScreen
      icon="flag"
      title="No current quest"
      body="Open a quest and tap Set current. Your shortcuts and widgets will follow it."
    >
      <OwnAskButton />
    </DeadEndScreen>
  );
}
