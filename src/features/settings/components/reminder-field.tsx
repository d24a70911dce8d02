import { type ReactNode } from 'react';

import { Button, Card, Text, TimeField } from '@/components/ui';
import {
  useActions,
  useAppState,
  useServices,
  useWallClock,
} from '@/store/hooks';

type Problem = {
  title: string;
  text: string;
  remedy: string;
  onPress: () => void;
};

const NOT_ALLOWED = {
  title: 'Reminders are off',
  text: "Your phone isn't letting Daresay send them. Everything else works as usual.",
};

function useReminderProblem(isWanted: boolean): Problem | null {
  const { askToNotify, retryScheduling } = useActions();
  const { notifier } = useServices();
  const permission = useAppState((state) => state.permission);
  const hasFailed = useAppState((state) => state.hasSchedulingFailed);
  if (permission === 'denied') {
    return {
      ...NOT_ALLOWED,
      remedy: 'Open system settings',
      onPress: () => notifier.openSystemSettings(),
    };
  }
  // The system's question can be dismissed without an answer.
  if (permission === 'undetermined' && isWanted) {
    return { ...NOT_ALLOWED, remedy: 'Allow reminders', onPress: askToNotify };
  }
  if (!hasFailed) return null;
  return {
    title: `Reminders couldn't be ${isWanted ? 'set' : 'turned off'}`,
    text: "Your phone didn't take the change. Everything else works as usual.",
    remedy: 'Try again',
    onPress: retryScheduling,
  };
}

export function ReminderField(): ReactNode {
  const { changeSettings } = useActions();
  const { uses12Hours } = useWallClock();
  const time = useAppState((state) => state.journal.settings.reminderTime);
  const problem = useReminderProblem(time !== null);
  return (
    <>
      <TimeField
        label="Daily reminder"
        value={time}
        uses12Hours={uses12Hours}
        onChange={(reminderTime) => changeSettings({ reminderTime })}
      />
      {problem && (
        <Card edge="feared" className="mt-2 items-start gap-0 pb-1">
          <Text variant="strong">{problem.title}</Text>
          <Text tone="muted">{problem.text}</Text>
          <Button
            variant="link"
            label={problem.remedy}
            onPress={problem.onPress}
          />
        </Card>
      )}
    </>
  );
}
