import { type ReactNode } from 'react';

import { LinkCard } from './card';
import { Icon, type IconName } from './icon';
import { Caption, Text } from './text';

type Props = {
  icon: IconName;
  title: string;
  detail?: string;
  /** What is asked of the person, after the detail. */
  call?: string;
  onPress: () => void;
};

/** A slim row for something that waits or is done. */
export function LineLink({
  icon,
  title,
  detail,
  call,
  onPress,
}: Props): ReactNode {
  return (
    <LinkCard
      className="py-2 pr-3"
      leading={<Icon name={icon} color="earned" />}
      onPress={onPress}
    >
      <Text variant="label" numberOfLines={1}>
        {title}
      </Text>
      {(detail ?? call) !== undefined && (
        <Caption>
          {detail && call ? `${detail} · ` : detail}
          <Caption tone="earned">{call}</Caption>
        </Caption>
      )}
    </LinkCard>
  );
}
