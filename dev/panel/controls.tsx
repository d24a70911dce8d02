import { type ReactNode } from 'react';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

type PickProps<Value> = {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Pick<Value extends string>({
  label,
  values,
  value,
  onChange,
}: PickProps<Value>): ReactNode {
  return (
    <label>
      {label}{' '}
      <select
        value={value}
        onChange={(event) => onChange(event.target.value as Value)}
      >
        {values.map((each) => (
          <option key={each}>{each}</option>
        ))}
      </select>
    </label>
  );
}

type TickProps = {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
};

export function Tick({ label, on, onChange }: TickProps): ReactNode {
  return (
    <label>
      <input type="checkbox" checked={on} onChange={() => onChange(!on)} />{' '}
      {label}
    </label>
  );
}
