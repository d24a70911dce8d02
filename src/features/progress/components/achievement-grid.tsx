import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Caption, Card, Heading, Icon, Spread, Text } from '@/components/ui';
import { ACHIEVEMENTS, unlockedAt } from '@/domain/rewards/achievements';
import { useJournal } from '@/store/hooks';

export function AchievementGrid(): ReactNode {
  const journal = useJournal();
  const earned = ACHIEVEMENTS.filter(({ id }) => unlockedAt(journal, id));
  return (
    <>
      <Spread>
        <Heading>Achievements</Heading>
        <Caption>{`${earned.length} of ${ACHIEVEMENTS.length}`}</Caption>
      </Spread>
      <View
        role="list"
        aria-label="Achievements"
        className="flex-row flex-wrap gap-2.5"
      >
        {ACHIEVEMENTS.map((achievement) => {
          const isEarned = earned.includes(achievement);
          const tone = isEarned ? 'earned' : 'muted';
          return (
            <Card
              key={achievement.id}
              accessible
              role="listitem"
              className={`grow basis-2/5 gap-0.5 px-3 ${isEarned ? 'bg-card' : ''}`}
            >
              <View className="flex-row flex-wrap items-center gap-1.5">
                <Icon
                  name={isEarned ? 'award' : 'circle'}
                  color={tone}
                  size={16}
                />
                <Caption tone={tone}>{isEarned ? 'Earned' : 'Not yet'}</Caption>
              </View>
              <Text variant="label">{achievement.title}</Text>
              <Caption>{isEarned ? achievement.done : achievement.how}</Caption>
            </Card>
          );
        })}
      </View>
    </>
  );
}
