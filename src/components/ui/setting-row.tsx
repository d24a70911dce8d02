import { type ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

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

const ROW_CLASSES =
  'min-h-14 flex-row items-center gap-3 border-b border-quiet py-2.5';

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
      <View accessible className={ROW_CLASSES}>
        {content}
      </View>
    );
  return (
    <Tappable
      role="button"
      className={`${ROW_CLASSES} active:opacity-70`}
      {...props}
    >
      {content}
      {trailing}
    </Tappable>
  );
}

type SwitchProps = Props & { on: boolean; onChange: (on: boolean) => void };

/** The whole row is the switch, so that a thumb cannot miss it. */
export function SwitchRow({ on, onChange, ...props }: SwitchProps): ReactNode {
  return (
    <SettingRow
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        <View
          className={`h-7 w-12 justify-center rounded-full border px-0.5 ${on ? 'items-end border-happened bg-happened' : 'border-line bg-quiet'}`}
        >
          <View
            className={`size-5.5 rounded-full ${on ? 'bg-ink' : 'bg-muted'}`}
          />
        </View>
      }
      {...props}
    />
  );
}
