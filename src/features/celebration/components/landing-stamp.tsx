import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { Glow, Stamp } from '@/components/ui';
import {
  dayOfMonth,
  formatDate,
  type LocalDate,
} from '@/domain/calendar/dates';

const SPRING = { mass: 1, stiffness: 260, damping: 16 };

export function LandingStamp({
  date,
  size,
}: {
  date: LocalDate;
  size: number;
}): ReactNode {
  const height = useSharedValue(useReducedMotion() ? 0 : 1);
  useEffect(() => height.set(withSpring(0, SPRING)), [height]);
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, 1.2 - height.get()),
    transform: [{ scale: 1 + height.get() * 0.8 }],
  }));
  return (
    <View className="items-center justify-center py-3">
      <Glow
        color="earned"
        strength={0.5}
        className="absolute size-56 roomy:size-64"
      />
      <Animated.View testID="landing-stamp" style={style}>
        <Stamp
          size={size}
          figure={dayOfMonth(date)}
          caption={formatDate(date, 'month')}
        />
      </Animated.View>
    </View>
  );
}
