import { type ReactNode } from 'react';

import { Button, Card, ConfirmButton, Text } from '@/components/ui';
import { doubleOf } from '@/domain/attempts/doubles';
import { type Attempt } from '@/domain/journal/model';
import { useActions, useJournal, useWallClock } from '@/store/hooks';

import { useDescribeLogging } from '../use-describe-logging';

type Props = { attempt: Attempt; onRemoved: () => void };

export function DoubleNotice({ attempt: tap, onRemoved }: Props): ReactNode {
  const { keepSeparate, mergeDouble } = useActions();
  const other = doubleOf(useJournal(), tap, useWallClock());
  const describe = useDescribeLogging();
  if (!other) return null;
  return (
    <Card className="pb-1">
      <Text className="mb-2">{`For this quest you also logged ${describe(other)}.`}</Text>
      <ConfirmButton
        variant="outline"
        label="Same attempt: remove this one"
        question="Remove this one?"
        consequence={`${describe(tap)} will go, with its XP. ${describe(other)} stays, and so does anything you wrote.`}
        confirmLabel="Remove"
        onConfirm={() => mergeDouble({ tap, other }) && onRemoved()}
      />
      <Button
        variant="link"
        label="Keep both"
        onPress={() => keepSeparate(tap, other)}
      />
    </Card>
  );
}
