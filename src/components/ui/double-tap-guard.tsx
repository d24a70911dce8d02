import { createContext, type ReactNode, use, useState } from 'react';
import {
  type NativeSyntheticEvent,
  type NativeTouchEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useStore } from 'zustand';

import { createDoubleTaps, type DoubleTaps, REACH } from './double-taps';

const Guard = createContext<DoubleTaps | null>(null);

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
  lowered: { pointerEvents: 'none' },
});

function Shield({ state }: Pick<DoubleTaps, 'state'>): ReactNode {
  const { last, isShielded } = useStore(state);
  const { width, height } = useWindowDimensions();
  if (!last) return null;
  return (
    <View
      aria-hidden
      testID="tap-shield"
      collapsable={false}
      // A field that the first tap focused keeps its caret.
      onPointerDown={(event) => event.preventDefault()}
      style={[
        styles.shield,
        !isShielded && styles.lowered,
        {
          left: Math.min(last.x, width - REACH) - REACH,
          top: Math.min(last.y, height - REACH) - REACH,
        },
      ]}
    />
  );
}

/**
 * Covers the spot last tapped for a moment, whatever has come to lie under it.
 * A sheet is a window above the app's, so it needs one of its own.
 */
export function TapShield(): ReactNode {
  const guard = use(Guard);
  return guard && <Shield state={guard.state} />;
}

/** Within this, the second half of a double tap never acts on what the first put under the finger. */
export function DoubleTapGuard({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [guard] = useState(createDoubleTaps);
  return (
    <Guard value={guard}>
      {children}
      <TapShield />
    </Guard>
  );
}

type AcceptTap = (
  event: NativeSyntheticEvent<Partial<NativeTouchEvent>> | undefined,
  isRepeatable: boolean
) => boolean;

/** Raises the shield, and refuses a second tap that got past it because the first was slow to draw. */
export function useAcceptTap(): AcceptTap {
  const guard = use(Guard);
  return (event, isRepeatable) => {
    const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
    // A press from a keyboard or from TalkBack has no place on the screen.
    if (!guard || !event || !x || !y) return true;
    const time = timestamp ?? event.timeStamp;
    return guard.accept({ x, y, time, isRepeatable });
  };
}
