import Feather from '@expo/vector-icons/Feather';
import { type ComponentProps, type ReactNode } from 'react';
import { Text } from 'react-native';

import { type Color, colors } from './colors';
import { Tappable } from './tappable';

export type IconName = ComponentProps<typeof Feather>['name'];

type Props = {
  name: IconName;
  color?: Color;
  size?: number;
  className?: string;
};

/** A glyph of Feather's font, which is loaded before the first screen. Feather's own component asks again for each icon. */
export function Icon({
  name,
  color = 'cream',
  size = 20,
  className,
}: Props): ReactNode {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      className={className}
      style={{
        fontFamily: Feather.getFontFamily(),
        fontSize: size,
        color: colors[color],
      }}
    >
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
}

type ButtonProps = {
  name: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  repeatable?: boolean;
};

export function IconButton({ name, label, ...props }: ButtonProps): ReactNode {
  return (
    <Tappable
      role="button"
      aria-label={label}
      className="size-11 items-center justify-center active:opacity-60"
      {...props}
    >
      <Icon name={name} size={22} color={props.disabled ? 'card' : 'cream'} />
    </Tappable>
  );
}
