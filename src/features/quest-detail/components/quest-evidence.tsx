import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { pathTo } from '@/components/screen';
import { Card, LineLink } from '@/components/ui';
import { isRated } from '@/domain/evidence/evidence';
import {
  attemptsAtQuest,
  questSentence,
} from '@/domain/evidence/quest-history';
import { formatNumber } from '@/domain/words/labels';
import { EvidenceCard, GapBars } from '@/features/evidence';
import { useJournal } from '@/store/hooks';

import { AttemptChart } from './attempt-chart';

export function QuestEvidence({ questId }: { questId: string }): ReactNode {
  const journal = useJournal();
  const attempts = attemptsAtQuest(journal, questId);
  if (attempts.length === 0) return null;
  const rated = attempts.filter(isRated);
  return (
    <>
      <EvidenceCard
        questId={questId}
        sentence={questSentence(journal, questId)}
      />
      {rated.length > 1 ? (
        <AttemptChart attempts={rated} />
      ) : (
        rated[0] && (
          <Card>
            <GapBars attempt={rated[0]} />
          </Card>
        )
      )}
      <LineLink
        icon="book-open"
        title={
          attempts.length === 1
            ? 'See your attempt'
            : `See your ${formatNumber(attempts.length)} attempts`
        }
        onPress={() => router.navigate(pathTo('history', questId))}
      />
    </>
  );
}
