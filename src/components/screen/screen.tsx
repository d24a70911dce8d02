import {
  type ComponentRef,
  createContext,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Frame, type FrameProps } from './frame';

/** Scrolls a part of the screen into view. */
export const Reveal = createContext<((part: View) => void) | null>(null);

const CARET_MARGIN = 24;

type Props = FrameProps & { children: ReactNode };

export function Screen({ children, ...frame }: Props): ReactNode {
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const reveal = useCallback((part: View) => {
    if (!content.current) return;
    part.measureLayout(content.current, (_, top) =>
      scroller.current?.scrollTo({ y: top - 8, animated: false })
    );
  }, []);

  return (
    <Frame {...frame} onFooterHeight={setFooterHeight}>
      <KeyboardAwareScrollView
        ref={scroller}
        tabIndex={0}
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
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
