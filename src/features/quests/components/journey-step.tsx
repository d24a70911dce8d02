import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { pathTo } from '@/components/screen';
import { Caption, Eyebrow, Icon, Tappable, Text } from '@/components/ui';
import { isRated } from '@/domain/evidence/evidence';
import { triesAtQuest } from '@/domain/evidence/quest-history';
import { type Attempt, type Quest } from '@/domain/journal/model';
import { isAboveRange } from '@/domain/quests/next-on-journeys';
import { STAT_LABELS, times } from '@/domain/words/labels';
import { useJournal } from '@/store/hooks';

const NODES = {
  Done: 'border-earned bg-earned',
  Next: 'border-happened',
  'To come': 'border-line',
};

function describeTries(tries: readonly Attempt[]): string {
  const rated = tries.findLast(isRated);
  const often = `Tried ${times(tries.length)}`;
  if (!rated) return often;
  const ratings = `Feared ${rated.fearLevel}, felt ${rated.actualDiscomfort}`;
  return tries.length > 1 ? `${ratings} · ${often}` : ratings;
}

type Props = { quest: Quest; isNext: boolean; isLast: boolean };

/** One stop on a journey's path, with the stretch that leads on from it. */
export function JourneyStep({ quest, isNext, isLast }: Props): ReactNode {
  const journal = useJournal();
  const tries = triesAtQuest(journal, quest.id);
  const isDone = tries.length > 0;
  const stage = isDone ? 'Done' : isNext ? 'Next' : 'To come';
  const detail = isDone
    ? describeTries(tries)
    : `${STAT_LABELS[quest.stat]} · Difficulty ${quest.difficulty}`;
  return (
    <Tappable
      role="button"
      aria-label={`Step ${quest.journeyOrder} · ${stage}: ${quest.title}. ${detail}`}
      onPress={() => router.navigate(pathTo('quest', quest.id))}
      className="flex-row gap-3 active:opacity-70"
    >
      <View className="items-center">
        <View
          className={`size-8 items-center justify-center rounded-full border-2 ${NODES[stage]}`}
        >
          {isDone && <Icon name="check" color="ink" size={16} />}
          {isNext && <Icon name="flag" color="happened" size={14} />}
        </View>
        {!isLast && (
          <View
            className={`w-0.5 grow ${isDone ? 'bg-earned' : 'my-1 bg-line/60'}`}
          />
        )}
      </View>
      <View
        className={`mb-4 flex-1 gap-0.5 ${isNext ? 'rounded-2xl bg-card px-4 py-3' : 'pt-1'}`}
      >
        {isNext && (
          <Eyebrow tone="happened">
            {isAboveRange(journal, quest) ? 'Next · A step up' : 'Next'}
          </Eyebrow>
        )}
        <Text variant="strong">{quest.title}</Text>
        <Caption>{detail}</Caption>
      </View>
    </Tappable>
  );
}
