import Feather from '@expo/vector-icons/Feather';
import { type ComponentProps, type ReactNode } from 'react';

import { type Color, colors } from './colors';
import { Tappable } from './tappable';

export type IconName = ComponentProps<typeof Feather>['name'];

type Props = { name: IconName; color?: Color; size?: number };

export function Icon({ name, color = 'cream', size = 20 }: Props): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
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
