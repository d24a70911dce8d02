import { Redirect } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { goToToday, Screen } from '@/components/screen';
import { Button, Card, Eyebrow, Text, Title } from '@/components/ui';
import { happened } from '@/domain/evidence/evidence';
import { availableQuest } from '@/domain/quests/catalog';
import { type Reward } from '@/domain/rewards/reward';
import { formatNumber } from '@/domain/words/labels';
import { GapBars } from '@/features/evidence';
import { useAppState, useJournalState, useServices } from '@/store/hooks';

import { LandingStamp } from '../components/landing-stamp';
import { NewAchievements } from '../components/new-achievements';
import { SmallerOffer } from '../components/smaller-offer';
import { XpCard } from '../components/xp-card';
import { greetingFor } from '../greeting';

function Celebration({ reward }: { reward: Reward }): ReactNode {
  const { haptics } = useServices();
  const state = useJournalState();
  const { hapticsOn } = state.journal.settings;
  useEffect(() => {
    if (hapticsOn) haptics.pulse();
  }, [haptics, hapticsOn]);

  const { attempt } = reward;
  const { title, body } = greetingFor(attempt);
  const quest = availableQuest(state, attempt.questId);
  const stampSize = Math.min(156, useWindowDimensions().height / 5.4);
  return (
    <Screen footer={<Button label="Back to Today" onPress={goToToday} />}>
      <View className="grow justify-center gap-3">
        <LandingStamp date={attempt.date} size={stampSize} />
        <Eyebrow className="text-center">
          {reward.isNewStamp
            ? `Stamp ${formatNumber(reward.stampCount)}, yours for good`
            : 'This stamp is already yours'}
        </Eyebrow>
        <Title className="text-center">{title}</Title>
        {body !== undefined && (
          <Text tone="muted" className="text-center">
            {body}
          </Text>
        )}
        {happened(attempt) ? (
          <Card>
            <GapBars attempt={attempt} />
          </Card>
        ) : (
          quest && <SmallerOffer quest={quest} />
        )}
        <XpCard reward={reward} />
        <NewAchievements earned={reward.achievements} />
      </View>
    </Screen>
  );
}

export function CelebrationScreen(): ReactNode {
  const reward = useAppState((state) => state.reward);
  return reward ? <Celebration reward={reward} /> : <Redirect href="/" />;
}
