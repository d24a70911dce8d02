import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Caption, Meter } from '@/components/ui';
import { type Journey } from '@/domain/journal/model';
import { journeyProgress } from '@/domain/quests/journeys';
import { useJournal } from '@/store/hooks';

export function JourneyMeter({ journey }: { journey: Journey }): ReactNode {
  const finished = journeyProgress(useJournal(), journey).finishedIds.length;
  const steps = journey.questIds.length;
  return (
    <View className="mt-1 flex-row items-center gap-3">
      <Meter
        label="Steps finished"
        share={finished / steps}
        className="flex-1"
      />
      <Caption>{`${finished} of ${steps} steps`}</Caption>
    </View>
  );
}
