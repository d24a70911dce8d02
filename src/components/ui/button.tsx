import { type ReactNode } from 'react';
import { ActivityIndicator, type PressableProps } from 'react-native';
import { tv } from 'tailwind-variants';

import { colors } from './colors';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

const button = tv({
  slots: {
    container: 'flex-row items-center justify-center gap-2 active:opacity-70',
    label: 'shrink text-center',
  },
  variants: {
    variant: {
      primary: { container: 'min-h-12.5 rounded-xl bg-action px-4 py-2' },
      outline: {
        container: 'min-h-12.5 rounded-xl border border-line px-4 py-2',
      },
      link: { container: 'min-h-11 min-w-11', label: 'text-base' },
      danger: { container: 'min-h-11 min-w-11', label: 'text-base' },
    },
    disabled: { true: { container: 'opacity-50' } },
  },
});

const TONES = {
  primary: 'paper',
  outline: 'cream',
  link: 'happened',
  danger: 'feared',
} as const;

type Props = Omit<PressableProps, 'children' | 'disabled' | 'onPress'> & {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof TONES;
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
  const styles = button({ variant, disabled });
  const tone = TONES[variant];
  return (
    <Tappable
      role="button"
      // With no label of its own, Android goes on describing it as "busy".
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={styles.container({ className })}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !busy && <Icon name={icon} color={tone} size={18} />}
      <Text variant="strong" tone={tone} className={styles.label()}>
        {label}
      </Text>
    </Tappable>
  );
}
