import { type ReactNode } from 'react';
import { View } from 'react-native';

type Props = { label: string; share: number; className?: string };

/** An amber bar, filled by a share from 0 to 1. */
export function Meter({ label, share, className = '' }: Props): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      className={`h-2 overflow-hidden rounded-full bg-ink ${className}`}
    >
      <View
        className="h-2 rounded-full bg-earned"
        style={{ width: `${share * 100}%` }}
      />
    </View>
  );
}
