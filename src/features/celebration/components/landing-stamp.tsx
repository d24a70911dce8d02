import { type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { Stamp } from '@/components/ui';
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
    <Animated.View testID="landing-stamp" style={style}>
      <Stamp
        size={size}
        figure={dayOfMonth(date)}
        caption={formatDate(date, 'month')}
      />
    </Animated.View>
  );
}
