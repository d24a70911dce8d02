import { type ReactNode } from 'react';

import { Text } from './text';

export function Pill({ label }: { label: string }): ReactNode {
  return (
    <Text
      className="rounded-full border border-line px-2.5 py-0.5"
      variant="caption"
    >
      {label}
    </Text>
  );
}

export function XpPill({ xp }: { xp: number }): ReactNode {
  return (
    <Text
      className="rounded-full bg-earned px-3 py-1"
      variant="label"
      tone="ink"
    >{`+${xp} XP`}</Text>
  );
}
