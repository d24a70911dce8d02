import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Eyebrow, Icon, Stamp, Text } from '@/components/ui';
import { DISCLAIMER } from '@/features/settings';

export const CARDS: { title: string; body: string; picture: ReactNode }[] = [
  {
    title: 'Start with one small\u00a0ask',
    body: "Pick a quest that's just within reach. You can rehearse it, make it smaller or skip it.",
    picture: (
      <Card edge="earned" className="w-60 -rotate-3 bg-quiet">
        <Eyebrow>You could say</Eyebrow>
        <Text variant="display">“Is there room for one more?”</Text>
      </Card>
    ),
  },
  {
    title: 'Check the fear against the facts',
    body: 'Before you try, note what you fear. Afterwards, note what happened. Over time you have evidence of your own.',
    picture: (
      <View className="w-64 gap-2">
        <Card edge="feared" className="mr-8 -rotate-2 bg-quiet">
          <Eyebrow>You feared</Eyebrow>
          <Text variant="strong">{"“They'll all go quiet”"}</Text>
        </Card>
        <Card edge="happened" className="ml-8 rotate-2 bg-quiet">
          <Eyebrow>What happened</Eyebrow>
          <Text variant="strong">“They found me a chair”</Text>
        </Card>
      </View>
    ),
  },
  {
    title: 'Every try counts, yes\u00a0or\u00a0no',
    body: 'Each attempt earns XP, and each day you practise earns a stamp. Days off take nothing away.',
    picture: (
      <View className="flex-row items-center gap-2">
        <Stamp size={64} figure={3} />
        <Stamp size={120} figure={4} caption="March" />
        <Stamp size={64} figure={12} />
      </View>
    ),
  },
  {
    title: 'Go at your own pace',
    body: DISCLAIMER,
    picture: (
      <View className="size-28 items-center justify-center rounded-full bg-sun">
        <Icon name="heart" color="ink" size={48} />
      </View>
    ),
  },
];
