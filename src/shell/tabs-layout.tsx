import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { memo, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { AboveTabBar } from '@/components/screen';
import { Icon, type IconName, Tappable, Text } from '@/components/ui';

import { whenIdle } from './idle-work';
import { TabState } from './tab-state';

type Tab = { name: string; label: string; icon: IconName };

const TABS: Tab[] = [
  { name: 'index', label: 'Today', icon: 'sunrise' },
  { name: 'quests', label: 'Quests', icon: 'compass' },
  { name: 'log', label: 'Log', icon: 'book-open' },
  { name: 'progress', label: 'Progress', icon: 'award' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
];

type TabProps = Pick<BottomTabBarProps, 'navigation'> & {
  tab: Tab;
  isOpen: boolean;
  routeKey?: string;
};

const TabButton = memo(function TabButton({
  tab: { name, label, icon },
  isOpen,
  routeKey,
  navigation,
}: TabProps): ReactNode {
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
          target: routeKey,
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
});

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  // Each tab is drawn out of sight, so that its first tap has only to show it.
  useEffect(
    () =>
      whenIdle(
        ...TABS.slice(1).map(
          ({ name }) =>
            () =>
              navigation.preload(name)
        )
      ),
    [navigation]
  );
  return (
    <View
      role="tablist"
      className="flex-row bg-bar"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isOpen={state.index === index}
          routeKey={state.routes[index]?.key}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <AboveTabBar value={true}>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ children }) => <TabState>{children}</TabState>}
        screenOptions={{ headerShown: false }}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </AboveTabBar>
  );
}
