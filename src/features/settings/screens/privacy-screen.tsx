import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/screen';
import { Card, Heading, Text, Title } from '@/components/ui';

import { PRIVACY_POLICY } from '../privacy-policy';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen back="Settings">
      <Title>Privacy policy</Title>
      <Card edge="happened">
        <Text>{PRIVACY_POLICY.summary}</Text>
      </Card>
      {PRIVACY_POLICY.sections.map(({ heading, paragraphs }) => (
        <View key={heading} className="gap-2 pt-2">
          <Heading>{heading}</Heading>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="muted">
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </Screen>
  );
}
