import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { pathTo } from '@/components/screen';
import { Button, Heading, LinkCard, Pill, Spread, Text } from '@/components/ui';
import { happened } from '@/domain/evidence/evidence';
import { type Attempt } from '@/domain/journal/model';
import { OUTCOME_LABELS } from '@/domain/words/labels';
import { GapBars, IncompleteRow, Quote } from '@/features/evidence';

export function DoneToday({
  latest,
  others,
}: {
  latest: Attempt;
  others: number;
}): ReactNode {
  return (
    <View role="group" aria-label="Done today" className="gap-2.5">
      <Spread>
        <Heading>Done today</Heading>
        {others > 0 && (
          <Button
            variant="link"
            label={`${others} more today`}
            className="-my-2.5"
            onPress={() => router.navigate(pathTo('day', latest.date))}
          />
        )}
      </Spread>
      {latest.needsCompletion ? (
        <IncompleteRow attempt={latest} />
      ) : (
        <LinkCard
          edge="earned"

          trailing={null}
          onPress={() => router.navigate(pathTo('logged', latest.id))}
        >
          <Spread className="items-start">
            <Text variant="strong" className="max-w-full grow basis-1/2">
              {latest.questTitle}
            </Text>
            <Pill label={OUTCOME_LABELS[latest.outcome]} />
          </Spread>
          <Quote words={latest.actualText} lines={2} />
          {happened(latest) && <GapBars attempt={latest} />}
        </LinkCard>
      )}
    </View>
  );
}
