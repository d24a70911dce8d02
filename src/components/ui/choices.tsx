import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from './tappable';
import { Text } from './text';
import { merged, tv } from './variants';

export type Option<Value> = { value: Value; label: string };

export const optionsOf = <Value extends string | number>(
  values: readonly Value[],
  labels?: Record<Value, string>
): Option<Value>[] =>
  values.map((value) => ({ value, label: labels?.[value] ?? String(value) }));

const CELL_CLASSES = {
  row: 'max-w-full grow',
  thirds: 'min-w-[33%] max-w-full grow',
  // Just under a sixth, so that rounding never wraps the sixth cell.
  grid: 'w-[16.66%]',
};

const choice = merged(
  tv({
    base: 'min-h-11 min-w-11 grow items-center justify-center rounded-xl bg-quiet py-1 active:opacity-70',
    variants: {
      layout: { row: 'px-2', thirds: 'px-1', grid: '' },
      accent: { feared: 'bg-feared', happened: 'bg-happened' },
    },
  })
);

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
  const isTabs = kind === 'tab';
  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="-m-0.5 flex-row flex-wrap roomy:-m-[3px]"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <View
            key={option.label}
            className={`p-0.5 roomy:p-[3px] ${CELL_CLASSES[layout]}`}
          >
            <Tappable
              role={kind}
              aria-checked={isTabs ? undefined : chosen}
              aria-selected={isTabs ? chosen : undefined}
              onPress={() => onChange(option.value)}
              className={choice({
                layout,
                accent: chosen ? accent : undefined,
              })}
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
