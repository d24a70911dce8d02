import { type ReactNode } from 'react';

import { Eyebrow, LinkCard, Text } from '@/components/ui';
import { type Quest } from '@/domain/journal/model';
import { useMakeSmaller } from '@/features/quests';

const OFFERS = {
  copy: 'Make this quest smaller',
  rehearse: 'Rehearse the words first',
};

export function SmallerOffer({ quest }: { quest: Quest }): ReactNode {
  const { smaller, open } = useMakeSmaller(quest);
  return (
    <LinkCard edge="happened" onPress={open}>
      <Eyebrow>A smaller step, if you like</Eyebrow>
      <Text variant="strong">
        {smaller.kind === 'quest' ? smaller.quest.title : OFFERS[smaller.kind]}
      </Text>
    </LinkCard>
  );
}
