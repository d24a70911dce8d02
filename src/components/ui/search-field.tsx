import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconButton } from './icon';
import { Input } from './input';

const ROOM_FOR_ICONS = { paddingLeft: 40, paddingRight: 44 };

type Props = { label: string; value: string; onChange: (text: string) => void };

export function SearchField({ label, value, onChange }: Props): ReactNode {
  return (
    <View className="justify-center">
      <Input
        label={label}
        placeholder={label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        style={ROOM_FOR_ICONS}
      />
      <View className="pointer-events-none absolute left-3">
        <Icon name="search" color="muted" />
      </View>
      {value !== '' && (
        <View className="absolute right-0">
          <IconButton
            name="x"
            label="Clear text"
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}
