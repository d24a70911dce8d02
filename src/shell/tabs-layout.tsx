import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { AboveTabBar } from '@/components/screen';
import { Icon, type IconName, Tappable, Text } from '@/components/ui';

const TABS: { name: string; label: string; icon: IconName }[] = [
  { name: 'index', label: 'Today', icon: 'sunrise' },
  { name: 'quests', label: 'Quests', icon: 'compass' },
  { name: 'log', label: 'Log', icon: 'book-open' },
  { name: 'progress', label: 'Progress', icon: 'award' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      role="tablist"
      className="flex-row bg-bar"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, label, icon }, index) => {
        const isOpen = state.index === index;
        const tone = isOpen ? 'earned' : 'muted';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isOpen}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: state.routes[index]?.key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
            className="h-14.5 flex-1 items-center justify-center gap-0.5 active:opacity-70"
          >
            <Icon name={icon} color={tone} size={22} />
            <Text
              variant={isOpen ? 'label' : 'body'}
              tone={tone}
              allowFontScaling={false}
              className="text-[13px] leading-[16px]"
            >
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <AboveTabBar value={true}>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </AboveTabBar>
  );
}
