import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/screen';
import { Button, Note, Text, Title } from '@/components/ui';
import {
  AreasSetting,
  DifficultySetting,
  ReminderField,
} from '@/features/settings';
import { useActions } from '@/store/hooks';

import { Carousel } from '../components/carousel';
import { RestoreButton } from '../components/restore-button';

export function OnboardingScreen(): ReactNode {
  const { changeSettings } = useActions();
  const [step, setStep] = useState<'cards' | 'lastCard' | 'settings'>('cards');
  if (step !== 'settings') {
    return (
      <Carousel
        startsAtEnd={step === 'lastCard'}
        onDone={() => setStep('settings')}
      />
    );
  }
  return (
    <Screen
      back="Daresay"
      onBack={() => setStep('lastCard')}
      footer={
        <View>
          <Button
            label="Begin"
            onPress={() => changeSettings({ onboarded: true })}
          />
          <RestoreButton />
        </View>
      }
    >
      <Title>Where would you like to start?</Title>
      <Text tone="muted">
        Small is fine, and a reminder is optional. You can change all this in
        Settings.
      </Text>
      <DifficultySetting />
      <AreasSetting />
      <View>
        <ReminderField />
      </View>
      <Note icon="lock">
        Your journal stays on this phone and is in no cloud backup. To keep a
        copy, export one from Settings now and then.
      </Note>
    </Screen>
  );
}
