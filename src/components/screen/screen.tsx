import {
  type ComponentRef,
  createContext,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Frame, type FrameProps } from './frame';

/** Scrolls a part of the screen to the top, or only as far as shows its first `points`. */
export const Reveal = createContext<
  ((part: View, points?: number) => void) | null
>(null);

const CARET_MARGIN = 24;

type Props = FrameProps & {
  /** Names what is at the top. When it changes, the screen scrolls back there. */
  topKey?: string;
  children: ReactNode;
};

export function Screen({ topKey, children, ...frame }: Props): ReactNode {
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });
  const [footerHeight, setFooterHeight] = useState(0);

  const reveal = useCallback((part: View, points?: number) => {
    if (!content.current) return;
    part.measureLayout(content.current, (_, top) => {
      const y =
        points === undefined
          ? top - 8
          : Math.max(shown.current.top, top + points - shown.current.height);
      scroller.current?.scrollTo({ y, animated: false });
    });
  }, []);

  useEffect(() => {
    if (shown.current.top > 0)
      scroller.current?.scrollTo({ y: 0, animated: false });
  }, [topKey]);

  return (
    <Frame {...frame} onFooterHeight={setFooterHeight}>
      <KeyboardAwareScrollView
        ref={scroller}
        tabIndex={0}
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
        onLayout={({ nativeEvent }) => {
          shown.current.height = nativeEvent.layout.height;
        }}
        onScroll={({ nativeEvent }) => {
          shown.current.top = nativeEvent.contentOffset.y;
        }}
      >
        <View
          ref={content}
          collapsable={false}
          className="grow gap-3.5 px-4 pb-4 pt-2"
        >
          <Reveal value={reveal}>{children}</Reveal>
        </View>
      </KeyboardAwareScrollView>
    </Frame>
  );
}
