import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Caption, Card, Text } from '@/components/ui';
import { type Tables } from '@/domain/journal/journal';
import { ownQuests } from '@/domain/quests/catalog';
import { formatNumber } from '@/domain/words/labels';

const COUNTS: Record<string, (tables: Tables) => number> = {
  Attempts: (tables) => tables.attempts.size,
  'Journal entries': (tables) => tables.journalEntries.size,
  Stamps: (tables) => tables.stamps.size,
  'Your quests': (tables) => ownQuests(tables).length,
};

/** What one or two journals hold, side by side, each under its heading. */
export function CountTable({
  columns,
}: {
  columns: Record<string, Tables>;
}): ReactNode {
  const headings = Object.keys(columns);
  return (
    <Card>
      <View aria-hidden className="flex-row justify-end">
        {headings.map((heading) => (
          <Caption key={heading} className="w-[28%] text-right">
            {heading}
          </Caption>
        ))}
      </View>
      {Object.entries(COUNTS).map(([label, count]) => {
        const counts = Object.values(columns).map((tables) =>
          formatNumber(count(tables))
        );
        const spoken = headings.map((heading, i) => `${heading} ${counts[i]}`);
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${spoken.join(', ')}`}
            className="flex-row"
          >
            <Text className="flex-1">{label}</Text>
            {counts.map((text, i) => (
              <Text key={i} variant="label" className="w-[28%] text-right">
                {text}
              </Text>
            ))}
          </View>
        );
      })}
    </Card>
  );
}
