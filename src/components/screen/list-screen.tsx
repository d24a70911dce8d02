import { useScrollToTop } from 'expo-router';
import {
  type ComponentType,
  memo,
  type ReactNode,
  useRef,
  useState,
} from 'react';
import { FlatList, Platform, View } from 'react-native';

import { Frame, type FrameProps } from './frame';

type Props<Item> = FrameProps & {
  items: readonly Item[];
  Row: ComponentType<{ item: Item }>;
  /** Shown in place of the rows when there are none. */
  empty?: ReactNode;
  onEndReached?: () => void;
  /** About how many rows fill the first screen. These are drawn at once. */
  rowsInView?: number;
  /** Scrolls away above the rows. */
  children: ReactNode;
};

const idOf = (item: { id: string }): string => item.id;

function PaddedRow<Item>({
  item,
  Row,
}: { item: Item } & Pick<Props<Item>, 'Row'>): ReactNode {
  return (
    <View className="px-4 pb-2.5">
      <Row item={item} />
    </View>
  );
}

const Cell = memo(PaddedRow) as typeof PaddedRow;

/** A screen whose rows are virtualised. */
export function ListScreen<Item extends { id: string }>({
  items,
  Row,
  empty,
  onEndReached,
  rowsInView = 8,
  children,
  ...frame
}: Props<Item>): ReactNode {
  const list = useRef<FlatList<Item>>(null);
  useScrollToTop(list);
  const [isInUse, setIsInUse] = useState(false);
  return (
    <Frame {...frame}>
      <FlatList
        ref={list}
        data={items}
        keyExtractor={idOf}
        renderItem={({ item }) => <Cell item={item} Row={Row} />}
        onEndReached={onEndReached}
        // Rows below the screen wait until it is touched, so that a tap draws only what shows.
        windowSize={isInUse ? 7 : 1}
        initialNumToRender={rowsInView}
        updateCellsBatchingPeriod={0}
        onTouchStart={() => setIsInUse(true)}
        onScroll={() => setIsInUse(true)}
        onEndReachedThreshold={1}
        // Android would detach the search field above the rows as it scrolls away.
        removeClippedSubviews={false}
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
