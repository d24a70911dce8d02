import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/screen';
import { Button, Landscape, Text, Title } from '@/components/ui';

import { CARDS } from './cards';
import { RestoreButton } from './restore-button';

const LAST_PAGE = CARDS.length - 1;
const LEAST_SCENE = 240;
const WORDS_AND_BUTTONS = 300;

type Props = { startsAtEnd: boolean; onDone: () => void };

export function Carousel({ startsAtEnd, onDone }: Props): ReactNode {
  const [page, setPage] = useState(startsAtEnd ? LAST_PAGE : 0);
  const isLast = page === LAST_PAGE;
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const insets = useSafeAreaInsets();
  const room = useWindowDimensions().height - insets.top - insets.bottom;
  const scene = Math.max(
    LEAST_SCENE,
    Math.min(room * 0.58, room - WORDS_AND_BUTTONS)
  );

  const scrollTo = (to: number): void =>
    scroller.current?.scrollTo({ x: to * width, animated: false });

  function turnTo(to: number): void {
    scrollTo(to);
    setPage(to);
  }

  function follow(offset: number): void {
    const nearest = Math.round(offset / width);
    // iOS lets the cards be pulled past either end.
    if (CARDS[nearest]) setPage(nearest);
  }

  return (
    <Screen
      onBack={page > 0 ? () => turnTo(page - 1) : undefined}
      footer={
        <View>
          <Button
            label={isLast ? 'I understand' : 'Next'}
            onPress={isLast ? onDone : () => turnTo(page + 1)}
          />
          <RestoreButton />
        </View>
      }
    >
      <Landscape height={scene} className="absolute inset-x-0 top-0" />
      <Text
        variant="display"
        maxFontSizeMultiplier={1.3}
        className="absolute inset-x-0 top-4 text-center"
      >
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
        onContentSizeChange={() => scrollTo(page)}
        onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.x)}
        className="-mx-4 -mt-2 shrink-0 grow"
      >
        {width > 0 &&
          CARDS.map(({ title, body, picture }, index) => (
            <View
              key={title}
              aria-hidden={index !== page}
              className="gap-2 px-6 roomy:gap-3"
              style={{ width }}
            >
              <View
                aria-hidden
                className="items-center justify-center pb-14 pt-12 roomy:pb-10 roomy:pt-24"
                style={{ minHeight: scene }}
              >
                {picture}
              </View>
              <Title className="text-center">{title}</Title>
              <Text tone="muted" className="text-center">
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
