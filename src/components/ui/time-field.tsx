import { type ReactNode, useState } from 'react';

import { Button } from './button';
import { Choices, type Option, optionsOf } from './choices';
import { Dialog } from './dialog';
import { Field } from './field';
import { SettingRow } from './setting-row';

const twoDigitSteps = (count: number, step: number): Option<string>[] =>
  optionsOf(
    Array.from({ length: count }, (_, i) => String(i * step).padStart(2, '0'))
  );

const PARTS = [
  { label: 'Hour', options: twoDigitSteps(24, 1) },
  { label: 'Minute', options: twoDigitSteps(12, 5) },
];

type Props = {
  label: string;
  /** HH:mm, or null for off. */
  value: string | null;
  onChange: (value: string | null) => void;
};

export function TimeField({ label, value, onChange }: Props): ReactNode {
  const [parts, setParts] = useState<string[] | null>(null);

  function finish(time: string | null): void {
    setParts(null);
    onChange(time);
  }

  return (
    <>
      <SettingRow
        icon="bell"
        label={label}
        detail={value ?? 'Off'}
        onPress={() => setParts((value ?? '18:00').split(':'))}
      />
      {parts && (
        <Dialog
          title={label}
          onClose={() => setParts(null)}
          action={
            <>
              <Button
                label={`Set for ${parts.join(':')}`}
                onPress={() => finish(parts.join(':'))}
              />
              {value !== null && (
                <Button
                  variant="danger"
                  label="Turn off"
                  onPress={() => finish(null)}
                />
              )}
            </>
          }
        >
          {PARTS.map((part, index) => (
            <Field key={part.label} label={part.label}>
              <Choices
                {...part}
                layout="grid"
                value={parts[index] ?? null}
                onChange={(chosen) =>
                  setParts(parts.map((old, i) => (i === index ? chosen : old)))
                }
              />
            </Field>
          ))}
        </Dialog>
      )}
    </>
  );
}
