import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While rendered, has Android's Back and the swipe back on iOS do what the screen's own arrow does. */
export function SystemBack({ onBack }: { onBack: () => void }): null {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        }
      );
      return () => subscription.remove();
    }, [onBack])
  );

  const navigation = useNavigation();
  // A swipe arrives as POP. Any other way out is the app's own doing, and goes ahead.
  usePreventRemove(Platform.OS === 'ios', ({ data: { action } }) =>
    action.type === 'POP' ? onBack() : navigation.dispatch(action)
  );
  return null;
}
