import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { pathTo } from '@/components/screen';
import {
  Caption,
  Eyebrow,
  Glyph,
  type IconName,
  LinkCard,
  Text,
} from '@/components/ui';
import { triesAtQuest } from '@/domain/evidence/quest-history';
import { type Category, type Quest } from '@/domain/journal/model';
import { isLocked } from '@/domain/quests/catalog';
import { describeQuest, times } from '@/domain/words/labels';
import { useAppState } from '@/store/hooks';

const GLYPHS: Record<Category, IconName> = {
  everyday: 'sun',
  work: 'briefcase',
  dating: 'heart',
};

function howOften(tries: number, tick: string | undefined): string | undefined {
  if (tick) return tries > 1 ? `${tick} · ${times(tries)} in all` : tick;
  return tries > 0 ? `Tried ${times(tries)}` : undefined;
}

type Props = {
  item: Quest;
  /** Shown until the quest has been tried. */
  label?: string;
  /** Ticks the row, and says why. */
  tick?: string;
};

export function QuestRow({ item: quest, label, tick }: Props): ReactNode {
  const locked = useAppState((state) => isLocked(quest, state.packs));
  const tries = useAppState(
    (state) => triesAtQuest(state.journal, quest.id).length
  );
  const eyebrow = howOften(tries, tick) ?? label;
  return (
    <LinkCard
      aria-label={locked ? `${quest.title}, locked` : undefined}
      className="gap-2 pl-2.5 pr-1 roomy:gap-3 roomy:px-3"
      leading={
        tick ? (
          <Glyph name="check" look="done" />
        ) : (
          <Glyph
            name={GLYPHS[quest.category]}
            look={locked ? 'dim' : 'plain'}
          />
        )
      }
      trailing={locked ? 'lock' : 'chevron-right'}
      onPress={() =>
        router.navigate(
          locked ? `/store?quest=${quest.id}` : pathTo('quest', quest.id)
        )
      }
    >
      {eyebrow !== undefined && (
        <Eyebrow tone={tick ? 'earned' : 'happened'}>{eyebrow}</Eyebrow>
      )}
      <Text variant="strong" tone={locked ? 'muted' : 'cream'}>
        {quest.title}
      </Text>
      <Caption>{describeQuest(quest)}</Caption>
    </LinkCard>
  );
}
