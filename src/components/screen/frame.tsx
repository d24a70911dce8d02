import { LinearGradient } from 'expo-linear-gradient';
import {
  type ComponentType,
  createContext,
  Fragment,
  type ReactNode,
  use,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, IconButton, Text } from '@/components/ui';

import { goBack } from './navigation';
import { SystemBack } from './system-back';
import { useToast } from './toast';

/** True for screens that the tab bar keeps clear of the home bar. */
export const AboveTabBar = createContext(false);

export type FrameProps = {
  /** The words beside the back arrow. Without them there is no top bar. */
  back?: string;
  /** A step back within the screen, by the arrow or by the phone's own Back. */
  onBack?: () => void;
  /** A button at the end of the top bar. */
  action?: ReactNode;
  /** Stays under the thumb and above the keyboard. */
  footer?: ReactNode;
};

type Props = FrameProps & {
  /** Wraps the footer. */
  Dock?: ComponentType<{ children?: ReactNode }>;
  onFooterHeight?: (height: number) => void;
  children: ReactNode;
};

export function Frame({
  back,
  onBack,
  action,
  footer,
  Dock = Fragment,
  onFooterHeight,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isTab = use(AboveTabBar);
  const homeBar = isTab ? 0 : insets.bottom;
  const toast = useToast();
  return (
    <LinearGradient
      colors={[colors.dusk, colors.night]}
      style={{ flex: 1, paddingTop: insets.top, paddingBottom: homeBar }}
    >
      {onBack && <SystemBack onBack={onBack} />}
      {back !== undefined && (
        <View className="flex-row items-center px-1 pt-2">
          <IconButton
            name="arrow-left"
            label="Back"
            onPress={onBack ?? goBack}
          />
          <Text tone="muted" numberOfLines={1} className="flex-1 pr-3">
            {back}
          </Text>
          {action}
        </View>
      )}
      <View className="flex-1">{children}</View>
      {(footer || toast) && (
        <Dock>
          <View
            className="gap-2 bg-night px-4 pb-3 pt-2"
            onLayout={
              onFooterHeight &&
              ((event) => onFooterHeight(event.nativeEvent.layout.height))
            }
          >
            {toast}
            {footer}
          </View>
        </Dock>
      )}
    </LinearGradient>
  );
}
