import { type ReactNode } from 'react';
import { type PressableProps } from 'react-native';

import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { merged, tv } from './variants';

const chip = merged(
  tv({
    base: 'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-3xl border border-line px-3.5 py-1.5 active:opacity-70',
    variants: {
      accent: { feared: 'border-feared', happened: 'border-happened bg-input' },
    },
  })
);

type Props = Omit<PressableProps, 'children'> & {
  label: string;
  accent?: 'feared' | 'happened';
  leading?: IconName;
  trailing?: IconName;
};

export function Chip({
  label,
  accent,
  leading,
  trailing,
  className,
  ...props
}: Props): ReactNode {
  return (
    <Tappable role="button" className={chip({ accent, className })} {...props}>
      {leading && <Icon name={leading} color={accent ?? 'muted'} size={15} />}
      <Text numberOfLines={5} className="shrink">
        {label}
      </Text>
      {trailing && <Icon name={trailing} size={15} />}
    </Tappable>
  );
}
