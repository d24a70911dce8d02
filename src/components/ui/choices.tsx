import { type ReactNode } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Tappable } from './tappable';
import { Text } from './text';

export type Option<Value> = { value: Value; label: string };

export const optionsOf = <Value extends string | number>(
  values: readonly Value[],
  labels?: Record<Value, string>
): Option<Value>[] =>
  values.map((value) => ({ value, label: labels?.[value] ?? String(value) }));

const choices = tv({
  slots: {
    group: '-m-0.5 flex-row flex-wrap roomy:-m-[3px]',
    cell: 'p-0.5 roomy:p-[3px]',
    choice:
      'min-h-11 min-w-11 grow items-center justify-center rounded-xl bg-quiet py-1 active:opacity-70',
  },
  variants: {
    layout: {
      row: { cell: 'max-w-full grow', choice: 'px-2' },
      thirds: { cell: 'min-w-[33%] max-w-full grow', choice: 'px-1' },
      // Just under a sixth, so that rounding never wraps the sixth cell.
      grid: { cell: 'w-[16.66%]' },
    },
    accent: {
      feared: { choice: 'bg-feared' },
      happened: { choice: 'bg-happened' },
    },
  },
});

export type ChoicesProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  layout?: 'row' | 'thirds' | 'grid';
  accent?: 'feared' | 'happened';
  /** Tabs switch what the screen shows; radios answer a question. */
  kind?: 'radio' | 'tab';
};

export function Choices<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'row',
  accent = 'happened',
  kind = 'radio',
}: ChoicesProps<Value>): ReactNode {
  const styles = choices({ layout });
  const isTabs = kind === 'tab';
  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={styles.group()}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <View key={option.label} className={styles.cell()}>
            <Tappable
              role={kind}
              aria-checked={isTabs ? undefined : chosen}
              aria-selected={isTabs ? chosen : undefined}
              onPress={() => onChange(option.value)}
              className={styles.choice({ accent: chosen ? accent : undefined })}
            >
              <Text
                variant="label"
                tone={chosen ? 'ink' : 'cream'}
                className="text-center"
              >
                {option.label}
              </Text>
            </Tappable>
          </View>
        );
      })}
    </View>
  );
}
