import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Chip } from './chip';
import { type Option } from './choices';
import { Dialog } from './dialog';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** For a crowded row: on the first option, the chip shows the shorter `label`. */
  compact?: boolean;
  className?: string;
};

/** A chip that opens its options. It stands out when not on the first of them. */
export function Select<Value>({
  label,
  options,
  value,
  onChange,
  compact,
  className,
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const isOnFirst = chosen === options[0];
  return (
    <>
      <Chip
        label={!chosen || (compact && isOnFirst) ? label : chosen.label}
        aria-label={`${label}: ${chosen?.label}`}
        accent={isOnFirst ? undefined : 'happened'}
        trailing="chevron-down"
        className={compact ? 'grow justify-center gap-1 px-2' : className}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label} className="gap-1.5">
            {options.map((option) => (
              <Tappable
                key={option.label}
                role="radio"
                aria-checked={option === chosen}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
                className="min-h-12 flex-row items-center rounded-xl bg-quiet px-4 py-2 active:opacity-70"
              >
                <Text variant="label" className="flex-1">
                  {option.label}
                </Text>
                {option === chosen && <Icon name="check" color="happened" />}
              </Tappable>
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

type FilterProps<Value> = Omit<Props<Value | null>, 'options'> & {
  all: string;
  options: readonly Option<Value>[];
};

/** A Select whose first option, null, lets everything through. */
export function Filter<Value>({
  all,
  options,
  ...props
}: FilterProps<Value>): ReactNode {
  return (
    <Select options={[{ value: null, label: all }, ...options]} {...props} />
  );
}
