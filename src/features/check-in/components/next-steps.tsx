import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { pathTo } from '@/components/screen';
import {
  Caption,
  Glyph,
  Heading,
  type IconName,
  LinkCard,
  Text,
} from '@/components/ui';
import { type NextStep } from '@/domain/attempts/next-steps';
import { type Outcome } from '@/domain/journal/model';

const LOOKS: Record<NextStep['kind'], { label: string; icon: IconName }> = {
  smaller: { label: 'A smaller step, another day', icon: 'minimize-2' },
  again: { label: 'Again, with someone new', icon: 'repeat' },
  up: { label: 'One step up', icon: 'trending-up' },
};

type Props = { steps: NextStep[]; outcome: Outcome };

export function NextSteps({ steps, outcome }: Props): ReactNode {
  if (steps.length === 0)
    return (
      <Text tone="muted">
        {"There's nothing more you need to do about this one."}
      </Text>
    );
  return (
    <View role="group" aria-label="What next?" className="gap-2.5">
      <Heading>What next?</Heading>
      {(outcome === 'no' || outcome === 'mixed') &&
        steps[0]?.kind === 'smaller' && (
          <Text tone="muted">
            Their answer stands. This is for someone or something else.
          </Text>
        )}
      {steps.map(({ kind, quest }) => (
        <LinkCard
          key={kind}
          className="px-3"
          leading={<Glyph name={LOOKS[kind].icon} />}
          onPress={() => router.navigate(pathTo('quest', quest.id))}
        >
          <Text variant="strong">{LOOKS[kind].label}</Text>
          <Caption>{quest.title}</Caption>
        </LinkCard>
      ))}
    </View>
  );
}
