import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  background,
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { type WidgetEnvironment } from 'expo-widgets';
import { type JSX } from 'react';

import { type GlanceFace } from './glance-face';
import { type WidgetColours } from './widget-colours';

/** An entry with no props goes to plugins/widget-placeholder instead. */
export type QuestWidgetProps = { face: GlanceFace; colours: WidgetColours };

/** Runs as text in the widget extension, so it can use only its parameters and `@expo/ui`. */
export function QuestWidgetView(
  props: QuestWidgetProps,
  environment: WidgetEnvironment
): JSX.Element {
  'widget';
  const { face, colours } = props;

  const onLockScreen = environment.widgetFamily === 'accessoryRectangular';
  const isTinted = environment.widgetRenderingMode !== 'fullColor';
  const stamps = (
    <HStack spacing={6}>
      <Image
        systemName={face.stampedToday ? 'checkmark.seal.fill' : 'seal'}
        color={colours.earned}
        size={onLockScreen ? 12 : 22}
        modifiers={[accessibilityHidden()]}
      />
      <Text
        modifiers={[
          font({ textStyle: 'caption', weight: 'semibold' }),
          foregroundStyle(colours.cream),
          lineLimit(onLockScreen ? 1 : 2),
          minimumScaleFactor(0.7),
        ]}
      >
        {face.stamps}
      </Text>
      <Spacer minLength={0} />
    </HStack>
  );

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        // iOS 16 has neither content margins nor a container background.
        padding({ all: onLockScreen ? 0 : 16 }),
        background(isTinted ? 'clear' : colours.dusk),
        containerBackground(onLockScreen ? 'clear' : colours.dusk, 'widget'),
        widgetURL(face.link),
      ]}
    >
      <Text
        modifiers={[
          font({ textStyle: 'headline', design: 'serif' }),
          foregroundStyle(colours.cream),
          lineLimit(onLockScreen ? 2 : 3),
          minimumScaleFactor(0.7),
        ]}
      >
        {face.title}
      </Text>
      {onLockScreen ? null : (
        <Text
          modifiers={[
            font({ textStyle: 'caption' }),
            foregroundStyle(colours.muted),
          ]}
        >
          {face.detail}
        </Text>
      )}
      <Spacer minLength={0} />
      {stamps}
    </VStack>
  );
}
