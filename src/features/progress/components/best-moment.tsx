import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { pathTo } from '@/components/screen';
import { Eyebrow, LinkCard, Text } from '@/components/ui';
import { HARD_RATING } from '@/domain/evidence/evidence';
import { type Attempt } from '@/domain/journal/model';
import { Quote } from '@/features/evidence';

/** When even the best one was hard, its words wait behind the tap. */
export function BestMoment({ attempt }: { attempt: Attempt }): ReactNode {
  const { id, questTitle, fearLevel, fearText, actualText } = attempt;
  return (
    <LinkCard
      edge="earned"
      onPress={() => router.navigate(pathTo('logged', id))}
    >
      <Eyebrow tone="earned">Best moment</Eyebrow>
      <Text variant="display">{questTitle}</Text>
      {(attempt.actualDiscomfort ?? 0) >= HARD_RATING ? (
        <Text>{`You feared it at ${fearLevel}, and you did it anyway.`}</Text>
      ) : (
        <>
          <Quote
            lead={`You feared, at ${fearLevel}:`}
            words={fearText}
            lines={3}
          />
          <Quote lead="What happened:" words={actualText} lines={3} />
        </>
      )}
    </LinkCard>
  );
}
