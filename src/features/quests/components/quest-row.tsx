import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { pathTo } from '@/components/screen';
import { Caption, Eyebrow, LinkCard, Text } from '@/components/ui';
import { type Quest } from '@/domain/journal/model';
import { isLocked } from '@/domain/quests/catalog';
import { describeQuest } from '@/domain/words/labels';
import { useAppState } from '@/store/hooks';

import { DifficultyMark } from './difficulty-mark';

type Props = { item: Quest; eyebrow?: string; leading?: ReactNode };

export function QuestRow({ item: quest, eyebrow, leading }: Props): ReactNode {
  const locked = useAppState((state) => isLocked(quest, state.packs));
  return (
    <LinkCard
      aria-label={locked ? `${quest.title}, locked` : undefined}
      leading={leading}
      trailing={locked ? 'lock' : 'chevron-right'}
      onPress={() =>
        router.navigate(
          locked ? `/store?quest=${quest.id}` : pathTo('quest', quest.id)
        )
      }
    >
      {eyebrow !== undefined && <Eyebrow tone="happened">{eyebrow}</Eyebrow>}
      <Text variant="strong" tone={locked ? 'muted' : 'cream'}>
        {quest.title}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        <Caption>{describeQuest(quest)}</Caption>
        <DifficultyMark level={quest.difficulty} />
      </View>
    </LinkCard>
  );
}
