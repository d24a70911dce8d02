import {
  type ComponentRef,
  createContext,
  type ReactNode,
  use,
  useCallback,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Frame, type FrameProps } from './frame';
import { CONTENT_CLASSES, SCROLL_PROPS } from './screen';

/** Scrolls a part of the form to the top, or only as far as brings it up from below. */
type Reveal = (part: View, to?: 'top' | 'foot') => void;

const RevealContext = createContext<Reveal | null>(null);

export function useReveal(): Reveal {
  const reveal = use(RevealContext);
  if (!reveal) throw new Error("A form's fields belong in a FormScreen");
  return reveal;
}

const CARET_MARGIN = 24;
/** How much of the screen a part brought up from below may take. */
const FOOT_SHARE = 0.36;

function AboveKeyboard({ children }: { children?: ReactNode }): ReactNode {
  const homeBar = useSafeAreaInsets().bottom;
  return (
    <KeyboardStickyView offset={{ opened: homeBar }}>
      {children}
    </KeyboardStickyView>
  );
}

/** A screen that keeps the caret and its footer above the keyboard. */
export function FormScreen({
  children,
  ...frame
}: FrameProps & { children: ReactNode }): ReactNode {
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });
  const [footerHeight, setFooterHeight] = useState(0);

  const reveal = useCallback<Reveal>((part, to = 'top') => {
    if (!content.current) return;
    part.measureLayout(content.current, (...[, top, , height]) => {
      const view = shown.current;
      const foot = top + Math.min(height + 8, view.height * FOOT_SHARE);
      const y = to === 'top' ? top - 8 : Math.max(view.top, foot - view.height);
      scroller.current?.scrollTo({ y, animated: false });
    });
  }, []);

  return (
    <Frame {...frame} Dock={AboveKeyboard} onFooterHeight={setFooterHeight}>
      <KeyboardAwareScrollView
        ref={scroller}
        {...SCROLL_PROPS}
        bottomOffset={footerHeight + CARET_MARGIN}
        onLayout={({ nativeEvent }) => {
          shown.current.height = nativeEvent.layout.height;
        }}
        onScroll={({ nativeEvent }) => {
          shown.current.top = nativeEvent.contentOffset.y;
        }}
      >
        <View ref={content} collapsable={false} className={CONTENT_CLASSES}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </KeyboardAwareScrollView>
    </Frame>
  );
}
