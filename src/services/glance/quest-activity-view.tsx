import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  activityBackgroundTint,
  background,
  clipShape,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import {
  type LiveActivityEnvironment,
  type LiveActivityLayout,
} from 'expo-widgets';

import { type OngoingQuest } from '../../../modules/daresay-glance';
import { type WidgetColours } from './widget-colours';

export type QuestActivityProps = {
  quest: OngoingQuest;
  colours: WidgetColours;
};

/** Runs as text in the widget extension, so it can use only its parameters and `@expo/ui`. */
export function QuestActivityView(
  props: QuestActivityProps,
  environment: LiveActivityEnvironment
): LiveActivityLayout {
  'widget';
  const { quest, colours } = props;

  // iOS can keep an activity on the lock screen for four hours after its end.
  const title = environment.isStale ? 'No rush' : quest.title;
  const detail = environment.isStale ? 'Your quest will keep' : quest.detail;

  const mark = (
    <Image
      systemName="quote.opening"
      color={colours.earned}
      size={16}
      modifiers={[accessibilityLabel(title)]}
    />
  );
  const words = (
    <VStack alignment="leading" spacing={2}>
      <Text
        modifiers={[
          font({ textStyle: 'headline', design: 'serif' }),
          foregroundStyle(colours.cream),
          lineLimit(2),
          minimumScaleFactor(0.7),
        ]}
      >
        {title}
      </Text>
      <Text
        modifiers={[
          font({ textStyle: 'caption' }),
          foregroundStyle(colours.muted),
        ]}
      >
        {detail}
      </Text>
    </VStack>
  );
  const row = (
    <HStack spacing={12}>
      {words}
      <Spacer minLength={0} />
      <Link destination={quest.actionLink}>
        <HStack
          modifiers={[
            padding({ horizontal: 16, vertical: 13 }),
            background(colours.action),
            clipShape('capsule'),
          ]}
        >
          <Text
            modifiers={[
              font({ textStyle: 'subheadline', weight: 'semibold' }),
              foregroundStyle(colours.paper),
            ]}
          >
            {quest.action}
          </Text>
        </HStack>
      </Link>
    </HStack>
  );
  const tint = activityBackgroundTint(colours.dusk);

  return {
    banner: <VStack modifiers={[padding({ all: 16 }), tint]}>{row}</VStack>,
    bannerSmall: (
      <VStack modifiers={[padding({ all: 8 }), tint]}>{words}</VStack>
    ),
    compactLeading: mark,
    compactTrailing: (
      <Text modifiers={[foregroundStyle(colours.cream)]}>Quest</Text>
    ),
    minimal: mark,
    expandedBottom: row,
  };
}
