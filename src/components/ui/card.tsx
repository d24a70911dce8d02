import { type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { type VariantProps } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { merged, tv } from './variants';

const card = merged(
  tv({
    base: 'gap-1 rounded-2xl bg-quiet px-4 py-3',
    variants: {
      edge: {
        feared: 'border-l-4 border-feared bg-card',
        happened: 'border-l-4 border-happened bg-card',
        earned: 'border-l-4 border-earned bg-card',
      },
      pressable: {
        true: 'min-h-11 flex-row items-center gap-3 active:opacity-70',
      },
    },
  })
);

type Props = ViewProps & Pick<VariantProps<typeof card>, 'edge'>;

export function Card({ edge, className, ...props }: Props): ReactNode {
  return <View className={card({ edge, className })} {...props} />;
}

type LinkProps = Props & {
  onPress: () => void;
  leading?: ReactNode;
  trailing?: IconName | null;
};

export function LinkCard({
  edge,
  className,
  leading,
  trailing = 'chevron-right',
  children,
  ...props
}: LinkProps): ReactNode {
  return (
    <Tappable
      role="button"
      className={card({ edge, pressable: true, className })}
      {...props}
    >
      {leading}
      <View className="flex-1 gap-0.5">{children}</View>
      {trailing && <Icon name={trailing} color="muted" />}
    </Tappable>
  );
}
