import { type ReactNode } from 'react';

import { Button, Card, Text } from '@/components/ui';
import { mayBeLoggedTwice } from '@/domain/incomplete';
import { type Attempt } from '@/domain/model';
import { useActions, useJournal } from '@/store/hooks';

type Props = { attempt: Attempt; onRemoved: () => void };

export function DoubleNotice({ attempt, onRemoved }: Props): ReactNode {
  const { removeDoubleAttempt } = useActions();
  if (!mayBeLoggedTwice(useJournal(), attempt)) return null;
  return (
    <Card className="gap-3">
      <Text>You also logged this quest on your phone that day.</Text>
      <Button
        variant="outline"
        label="Same attempt: remove this one"
        onPress={() => removeDoubleAttempt(attempt) && onRemoved()}
      />
    </Card>
  );
}
