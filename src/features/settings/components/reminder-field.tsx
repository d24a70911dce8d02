import { type ReactNode } from 'react';

import { Button, Card, Text, TimeField } from '@/components/ui';
import { useActions, useAppState, useServices } from '@/store/hooks';

export function ReminderField(): ReactNode {
  const { changeSettings, askToNotify } = useActions();
  const { notifier } = useServices();
  const time = useAppState((state) => state.journal.settings.reminderTime);
  const permission = useAppState((state) => state.permission);
  // The system's question can be dismissed without an answer.
  const isUnasked = permission === 'undetermined' && time !== null;
  return (
    <>
      <TimeField
        label="Daily reminder"
        value={time}
        onChange={(reminderTime) => changeSettings({ reminderTime })}
      />
      {(permission === 'denied' || isUnasked) && (
        <Card edge="feared" className="mt-2 items-start gap-0 pb-1">
          <Text variant="strong">Reminders are off</Text>
          <Text tone="muted">
            {
              "Your phone isn't letting Daresay send them. Everything else works as usual."
            }
          </Text>
          <Button
            variant="link"
            label={isUnasked ? 'Allow reminders' : 'Open system settings'}
            onPress={
              isUnasked ? askToNotify : () => notifier.openSystemSettings()
            }
          />
        </Card>
      )}
    </>
  );
}
