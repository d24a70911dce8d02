import { type ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Caption, Text } from './text';

type Props = Omit<PressableProps, 'children'> & {
  icon: IconName;
  label: string;
  detail?: string;
  tone?: 'cream' | 'feared';
  trailing?: ReactNode;
};

const ROW = 'min-h-14 flex-row items-center gap-3 border-b border-quiet py-2.5';

/** Without `onPress` it only informs. */
export function SettingRow({
  icon,
  label,
  detail,
  tone = 'cream',
  trailing = <Icon name="chevron-right" color="muted" />,
  ...props
}: Props): ReactNode {
  const content = (
    <>
      <Icon name={icon} color={tone === 'cream' ? 'muted' : tone} />
      <View className="flex-1">
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </View>
    </>
  );
  if (!props.onPress)
    return (
      <View accessible className={ROW}>
        {content}
      </View>
    );
  return (
    <Tappable role="button" className={`${ROW} active:opacity-70`} {...props}>
      {content}
      {trailing}
    </Tappable>
  );
}

const toggle = tv({
  slots: {
    track: 'h-7 w-12 justify-center rounded-full border px-0.5',
    thumb: 'size-5.5 rounded-full',
  },
  variants: {
    on: {
      true: { track: 'items-end border-happened bg-happened', thumb: 'bg-ink' },
      false: { track: 'border-line bg-quiet', thumb: 'bg-muted' },
    },
  },
});

type SwitchProps = Props & { on: boolean; onChange: (on: boolean) => void };

/** The whole row is the switch, so that a thumb cannot miss it. */
export function SwitchRow({ on, onChange, ...props }: SwitchProps): ReactNode {
  const styles = toggle({ on });
  return (
    <SettingRow
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        <View className={styles.track()}>
          <View className={styles.thumb()} />
        </View>
      }
      {...props}
    />
  );
}
