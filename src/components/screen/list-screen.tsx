import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import {
  type ComponentType,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';
import { Platform, View } from 'react-native';

import { Frame, type FrameProps } from './frame';

type Props<Item> = FrameProps & {
  items: readonly Item[];
  Row: ComponentType<{ item: Item }>;
  /** Shown in place of the rows when there are none. */
  empty?: ReactNode;
  onEndReached?: () => void;
  /** Scrolls away above the rows. */
  children: ReactNode;
};

// New rows arrive at the top, where they should be seen.
const FROM_THE_TOP = { disabled: true };

const A_SCREENFUL_AT_ONCE = { initialDrawBatchSize: 10 };

const idOf = (item: { id: string }): string => item.id;

/** A screen whose rows are virtualised. */
export function ListScreen<Item extends { id: string }>({
  items,
  Row,
  empty,
  onEndReached,
  children,
  ...frame
}: Props<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  const [isInUse, setIsInUse] = useState(false);
  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      <View className="px-4 pb-2.5">
        <Row item={item} />
      </View>
    ),
    [Row]
  );
  return (
    <Frame {...frame}>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={idOf}
        renderItem={renderItem}
        onEndReached={onEndReached}
        // Rows below the screen wait until it is touched, so that a tap draws only what shows.
        drawDistance={isInUse ? 250 : 0}
        onTouchStart={() => setIsInUse(true)}
        onScroll={() => setIsInUse(true)}
        overrideProps={A_SCREENFUL_AT_ONCE}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={FROM_THE_TOP}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'android' ? 'on-drag' : 'none'}
        automaticallyAdjustKeyboardInsets
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-3 pt-2">
            {children}
            {items.length === 0 && empty}
          </View>
        }
      />
    </Frame>
  );
}
