import { type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { Note } from './note';
import { Caption, Text } from './text';
import { useAnnouncement } from './use-announcement';

export type FieldProps = {
  label: string;
  hint?: string;
  optional?: boolean;
  error?: string;
  children?: ReactNode;
  ref?: Ref<View>;
};

/** A control with its label above it, and its error between the two. */
export function Field({
  label,
  hint,
  optional,
  error,
  children,
  ref,
}: FieldProps): ReactNode {
  useAnnouncement(error);
  return (
    <View ref={ref} collapsable={false} className="gap-2">
      <View>
        <Text variant="strong">
          {label}
          {optional && <Caption> (optional)</Caption>}
        </Text>
        {hint !== undefined && <Caption>{hint}</Caption>}
      </View>
      {error !== undefined && (
        <View role="alert">
          <Note icon="alert-circle" tone="feared">
            {error}
          </Note>
        </View>
      )}
      {children}
    </View>
  );
}
