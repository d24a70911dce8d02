import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/screen';
import { Button, Glow, Text, Title } from '@/components/ui';

import { CARDS } from './cards';
import { RestoreButton } from './restore-button';

export function Carousel({ onDone }: { onDone: () => void }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(0);
  const isLast = page === CARDS.length - 1;

  function next(): void {
    scroller.current?.scrollTo({ x: (page + 1) * width, animated: false });
    setPage(page + 1);
  }

  return (
    <Screen
      footer={
        <View>
          <Button
            label={isLast ? 'I understand' : 'Next'}
            onPress={isLast ? onDone : next}
          />
          <RestoreButton />
        </View>
      }
    >
      <Text variant="display" className="pt-3 text-center">
        Daresay
      </Text>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) =>
          setPage(Math.round(nativeEvent.contentOffset.x / width))
        }
        className="-mx-4 shrink-0 grow"
      >
        {width > 0 &&
          CARDS.map(({ title, body, picture }, index) => (
            <View
              key={title}
              aria-hidden={index !== page}
              className="grow justify-center gap-3 px-6"
              style={{ width }}
            >
              <View
                aria-hidden
                className="min-h-40 items-center justify-center roomy:min-h-64"
              >
                <Glow
                  color="feared"
                  strength={0.4}
                  className="absolute -inset-x-6 inset-y-0 roomy:-inset-y-14"
                />
                {picture}
              </View>
              <Title className="text-center">{title}</Title>
              <Text tone="muted" className="min-h-22 text-center">
                {body}
              </Text>
            </View>
          ))}
      </ScrollView>
      <View
        accessible
        role="img"
        aria-label={`Card ${page + 1} of ${CARDS.length}`}
        className="flex-row justify-center gap-2"
      >
        {CARDS.map(({ title }, index) => (
          <View
            key={title}
            className={`h-2 rounded-full ${index === page ? 'w-6 bg-earned' : 'w-2 bg-line'}`}
          />
        ))}
      </View>
    </Screen>
  );
}
