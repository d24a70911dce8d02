import { NavigationContext } from 'expo-router/react-navigation';
import { type ReactNode, use, useEffect } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button';
import { TapShield } from './double-tap-guard';
import { useOpenSheet } from './open-sheets';
import { Tappable } from './tappable';
import { Text } from './text';

type Props = {
  title: string;
  onClose: () => void;
  closeLabel?: string;
  /** The main button, which stays in view while the rest scrolls. */
  action?: ReactNode;
  children: ReactNode;
};

/**
 * A sheet at the foot of the screen, under the thumb. It shows while it is rendered,
 * and is cancelled when its screen is left or a link arrives.
 */
export function Dialog({
  title,
  onClose,
  closeLabel = 'Cancel',
  action,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  useEffect(
    () => navigation?.addListener('blur', onClose),
    [navigation, onClose]
  );
  useOpenSheet(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1 justify-end bg-ink/80"
          style={{ paddingTop: insets.top + 12 }}
          onAccessibilityEscape={onClose}
        >
          <Tappable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0 outline-none"
          />
          <View
            className="shrink rounded-t-3xl border-t border-card bg-dusk"
            style={{ paddingBottom: Math.max(insets.bottom, 8) }}
          >
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-4 pb-4 pt-5"
            >
              <Text role="heading" variant="display">
                {title}
              </Text>
              {children}
            </ScrollView>
            <View className="gap-1 px-4">
              {action}
              <Button variant="link" label={closeLabel} onPress={onClose} />
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}
