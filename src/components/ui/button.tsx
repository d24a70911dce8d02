import { type ReactNode } from 'react';
import { ActivityIndicator, type PressableProps } from 'react-native';

import { colors } from './colors';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { merged, tv } from './variants';

const button = merged(
  tv({
    base: 'flex-row items-center justify-center gap-2 active:opacity-70',
    variants: {
      variant: {
        primary: 'min-h-12.5 rounded-xl bg-action px-4 py-2',
        outline: 'min-h-12.5 rounded-xl border border-line px-4 py-2',
        link: 'min-h-11 min-w-11',
        danger: 'min-h-11 min-w-11',
      },
      disabled: { true: 'opacity-50' },
    },
  })
);

const LABELS = {
  primary: { variant: 'strong', tone: 'paper' },
  outline: { variant: 'strong', tone: 'cream' },
  link: { variant: 'label', tone: 'happened' },
  danger: { variant: 'label', tone: 'feared' },
} as const;

type Props = Omit<PressableProps, 'children' | 'disabled' | 'onPress'> & {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LABELS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy = false,
  className,
  ...props
}: Props): ReactNode {
  const { tone } = LABELS[variant];
  return (
    <Tappable
      role="button"
      // With no label of its own, Android goes on describing it as "busy".
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={button({ variant, disabled, className })}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !busy && <Icon name={icon} color={tone} size={18} />}
      <Text {...LABELS[variant]} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}
