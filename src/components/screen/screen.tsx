import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Frame, type FrameProps } from './frame';

export const CONTENT_CLASSES = 'grow gap-3.5 px-4 pb-4 pt-2';

export const SCROLL_PROPS = {
  tabIndex: 0,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { flexGrow: 1 },
} as const;

type Props = FrameProps & {
  /** Names what is at the top. When it changes, the screen scrolls back there. */
  topKey?: string;
  children: ReactNode;
};

/** A screen that scrolls. One with a text field is a `FormScreen`. */
export function Screen({ topKey, children, ...frame }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const shownKey = useRef(topKey);
  useEffect(() => {
    if (shownKey.current !== topKey)
      scroller.current?.scrollTo({ y: 0, animated: false });
    shownKey.current = topKey;
  }, [topKey]);

  return (
    <Frame {...frame}>
      <ScrollView ref={scroller} {...SCROLL_PROPS}>
        <View className={CONTENT_CLASSES}>{children}</View>
      </ScrollView>
    </Frame>
  );
}
