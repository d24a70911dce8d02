import { type ReactNode } from 'react';

import { Caption, Card, Text } from '@/components/ui';
import { triedOn } from '@/domain/evidence/evidence';
import { useJournalState } from '@/store/hooks';

export function RetryNotice({ questId }: { questId: string }): ReactNode {
  const { journal, today } = useJournalState();
  if (!triedOn(journal, questId, today)) return null;
  return (
    <Card className="gap-0 bg-lagoon">
      <Text variant="strong">Ask once, accept the answer.</Text>
      <Caption tone="cream">
        {"You've tried this today. Another go is fine with someone new."}
      </Caption>
    </Card>
  );
}
