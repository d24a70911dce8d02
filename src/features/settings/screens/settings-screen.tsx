import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen, TabTitle } from '@/components/screen';
import { Heading, Note, SettingRow, SwitchRow } from '@/components/ui';
import { useActions, useAppState } from '@/store/hooks';

import { AreasSetting } from '../components/areas-setting';
import { DataRows } from '../components/data-rows';
import { DifficultySetting } from '../components/difficulty-setting';
import { ReminderField } from '../components/reminder-field';
import { WatchRow } from '../components/watch-row';
import { DISCLAIMER } from '../disclaimer';

export function SettingsScreen(): ReactNode {
  const { changeSettings } = useActions();
  const hapticsOn = useAppState((state) => state.journal.settings.hapticsOn);
  return (
    <Screen>
      <TabTitle>Settings</TabTitle>
      <DifficultySetting />
      <AreasSetting />
      <View>
        <ReminderField />
        <SwitchRow
          icon="activity"
          label="Haptics"
          on={hapticsOn}
          onChange={(on) => changeSettings({ hapticsOn: on })}
        />
        <WatchRow />
        <SettingRow
          icon="package"
          label="Packs and purchases"
          onPress={() => router.navigate('/store')}
        />
        <SettingRow
          icon="shield"
          label="Privacy policy"
          onPress={() => router.navigate('/privacy')}
        />
      </View>
      <View className="pt-2">
        <Heading>Your data</Heading>
        <DataRows />
      </View>
      <Note icon="heart">{DISCLAIMER}</Note>
    </Screen>
  );
}
