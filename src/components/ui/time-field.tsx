import { type ReactNode, useState } from 'react';

import {
  type ClockTime,
  clockTime,
  formatClockTime,
  hourOf,
  minuteOf,
} from '@/domain/calendar/dates';

import { Button } from './button';
import { Choices, type Option } from './choices';
import { Dialog } from './dialog';
import { Field } from './field';
import { SettingRow } from './setting-row';

const twoDigitSteps = (count: number, step: number): Option<number>[] =>
  Array.from({ length: count }, (_, i) => ({
    value: i * step,
    label: String(i * step).padStart(2, '0'),
  }));

const HOURS_OF_24 = twoDigitSteps(24, 1);
const HOURS_OF_12 = Array.from({ length: 12 }, (_, value) => ({
  value,
  label: String(value || 12),
}));
const HALVES = [
  { value: 0, label: 'am' },
  { value: 12, label: 'pm' },
];
const MINUTES = twoDigitSteps(12, 5);

type ChoicesProps = {
  value: ClockTime;
  uses12Hours: boolean;
  onChange: (value: ClockTime) => void;
};

function TimeChoices({
  value,
  uses12Hours,
  onChange,
}: ChoicesProps): ReactNode {
  const half = uses12Hours && hourOf(value) >= 12 ? 12 : 0;
  const hour = hourOf(value) - half;
  const minute = minuteOf(value);
  return (
    <>
      <Field label="Hour">
        <Choices
          label="Hour"
          layout="grid"
          options={uses12Hours ? HOURS_OF_12 : HOURS_OF_24}
          value={hour}
          onChange={(chosen) => onChange(clockTime(half + chosen, minute))}
        />
        {uses12Hours && (
          <Choices
            label="am or pm"
            options={HALVES}
            value={half}
            onChange={(chosen) => onChange(clockTime(chosen + hour, minute))}
          />
        )}
      </Field>
      <Field label="Minute">
        <Choices
          label="Minute"
          layout="grid"
          options={MINUTES}
          value={minute}
          onChange={(chosen) => onChange(clockTime(half + hour, chosen))}
        />
      </Field>
    </>
  );
}

type Props = {
  label: string;
  /** Null for off. */
  value: ClockTime | null;
  uses12Hours: boolean;
  onChange: (value: ClockTime | null) => void;
};

/** A reminder's time. It says "around", since Android may deliver up to an hour late. */
export function TimeField({
  label,
  value,
  uses12Hours,
  onChange,
}: Props): ReactNode {
  const [chosen, setChosen] = useState<ClockTime | null>(null);

  function finish(time: ClockTime | null): void {
    setChosen(null);
    onChange(time);
  }

  return (
    <>
      <SettingRow
        icon="bell"
        label={label}
        detail={value ? `Around ${formatClockTime(value, uses12Hours)}` : 'Off'}
        onPress={() => setChosen(value ?? '18:00')}
      />
      {chosen !== null && (
        <Dialog
          title={label}
          onClose={() => setChosen(null)}
          action={
            <>
              <Button
                label={`Set for ${formatClockTime(chosen, uses12Hours)}`}
                onPress={() => finish(chosen)}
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
          <TimeChoices
            value={chosen}
            uses12Hours={uses12Hours}
            onChange={setChosen}
          />
        </Dialog>
      )}
    </>
  );
}
