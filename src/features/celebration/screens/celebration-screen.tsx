import { Redirect } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { goToToday, Screen } from '@/components/screen';
import { Button, Card, Eyebrow, Landscape, Text, Title } from '@/components/ui';
import { comparisonsFor, headlineFor } from '@/domain/evidence/celebration';
import { happened } from '@/domain/evidence/evidence';
import { availableQuest } from '@/domain/quests/catalog';
import { type Reward } from '@/domain/rewards/reward';
import { formatNumber } from '@/domain/words/labels';
import { GapBars } from '@/features/evidence';
import { SmallerOffer } from '@/features/quests';
import { useAppState, useJournalState, useServices } from '@/store/hooks';

import { LandingStamp } from '../components/landing-stamp';
import { NewAchievements } from '../components/new-achievements';
import { XpCard } from '../components/xp-card';

function Celebration({ reward }: { reward: Reward }): ReactNode {
  const { haptics } = useServices();
  const state = useJournalState();
  const { hapticsOn } = state.journal.settings;
  useEffect(() => {
    if (hapticsOn) haptics.pulse();
  }, [haptics, hapticsOn]);

  const { attempt } = reward;
  const { title, body } = headlineFor(attempt);
  const quest = availableQuest(state, attempt.questId);
  const height = Math.min(256, Math.round(useWindowDimensions().height * 0.3));
  return (
    <Screen footer={<Button label="Back to Today" onPress={goToToday} />}>
      <View
        className="-mx-4 -mb-4 -mt-2 items-center"
        style={{ height, paddingTop: height * 0.14 }}
      >
        <Landscape height={height} className="absolute inset-x-0 top-0" />
        <LandingStamp date={attempt.date} size={height * 0.55} />
      </View>
      <View className="gap-2">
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
      </View>
      {happened(attempt) ? (
        <Card className="gap-2">
          <GapBars attempt={attempt} />
          {comparisonsFor(state.journal, attempt).map((line) => (
            <Text key={line}>{line}</Text>
          ))}
        </Card>
      ) : (
        quest && <SmallerOffer quest={quest} />
      )}
      <XpCard reward={reward} />
      <NewAchievements earned={reward.achievements} />
    </Screen>
  );
}

export function CelebrationScreen(): ReactNode {
  const reward = useAppState((state) => state.reward);
  return reward ? <Celebration reward={reward} /> : <Redirect href="/" />;
}
