import { type ReactNode } from 'react';

import { Eyebrow, Glyph, LinkCard, Text } from '@/components/ui';
import { type Quest } from '@/domain/journal/model';

import { useMakeSmaller } from '../hooks/use-make-smaller';

const OFFERS = {
  copy: 'Make this quest smaller',
  rehearse: 'Rehearse the words first',
};

export function SmallerOffer({ quest }: { quest: Quest }): ReactNode {
  const { smaller, open } = useMakeSmaller(quest);
  return (
    <LinkCard
      className="px-3"
      leading={
        <Glyph
          name={smaller.kind === 'rehearse' ? 'message-circle' : 'minimize-2'}
        />
      }
      onPress={open}
    >
      <Eyebrow tone="happened">A smaller step, if you like</Eyebrow>
      <Text variant="strong">
        {smaller.kind === 'quest' ? smaller.quest.title : OFFERS[smaller.kind]}
      </Text>
    </LinkCard>
  );
}
