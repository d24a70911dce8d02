import { type ReactNode } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
  useController,
} from 'react-hook-form';

import { useReveal } from '@/components/screen';
import {
  Caption,
  Choices,
  type ChoicesProps,
  Field,
  type FieldProps,
  Input,
  type InputProps,
  optionsOf,
  Spread,
} from '@/components/ui';

type Bound<Values extends FieldValues> = Omit<FieldProps, 'error' | 'ref'> & {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
};

type Binding<Values> = {
  value: PathValue<Values, Path<Values>>;
  onChange: (value: unknown) => void;
  frame: FieldProps;
};

function useBinding<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  optional,
}: Bound<Values>): Binding<Values> {
  const { field, fieldState } = useController({ control, name });
  const reveal = useReveal();
  return {
    value: field.value,
    onChange: field.onChange,
    frame: {
      label,
      hint,
      optional,
      error: fieldState.error?.message,
      // The form focuses its first field in error: scroll there, and leave the keyboard down.
      ref: (view) => {
        if (view) field.ref({ focus: () => reveal(view) });
      },
    },
  };
}

export function FormText<Values extends FieldValues>({
  size = 'short',
  placeholder,
  autoFocus,
  ...bound
}: Bound<Values> &
  Pick<InputProps, 'size' | 'placeholder' | 'autoFocus'>): ReactNode {
  const { value, onChange, frame } = useBinding(bound);
  return (
    <Field {...frame}>
      <Input
        label={bound.label}
        size={size}
        placeholder={placeholder}
        autoFocus={autoFocus}
        invalid={frame.error !== undefined}
        value={value}
        onChangeText={onChange}
      />
      {bound.children}
    </Field>
  );
}

/** An optional answer is taken back by choosing it again. */
export function FormChoices<Values extends FieldValues>({
  options,
  layout,
  accent,
  ...bound
}: Bound<Values> &
  Pick<ChoicesProps<unknown>, 'options' | 'layout' | 'accent'>): ReactNode {
  const { value, onChange, frame } = useBinding(bound);
  return (
    <Field {...frame}>
      <Choices
        {...{ options, layout, accent, value }}
        label={bound.label}
        onChange={(chosen) =>
          onChange(bound.optional && chosen === value ? null : chosen)
        }
      />
      {bound.children}
    </Field>
  );
}

const ZERO_TO_TEN = optionsOf(Array.from({ length: 11 }, (_, i) => i));

export function FormScale<Values extends FieldValues>({
  ends: [low, high],
  ...props
}: Bound<Values> &
  Pick<ChoicesProps<unknown>, 'accent'> & {
    ends: [string, string];
  }): ReactNode {
  return (
    <FormChoices {...props} options={ZERO_TO_TEN} layout="grid">
      <Spread>
        <Caption>{`0 · ${low}`}</Caption>
        <Caption>{`10 · ${high}`}</Caption>
      </Spread>
    </FormChoices>
  );
}
