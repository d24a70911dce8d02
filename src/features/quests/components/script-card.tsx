import { type ReactNode } from 'react';

import { Card, Eyebrow, Text } from '@/components/ui';
import { lastRehearsal } from '@/domain/quests/rehearsals';
import { useJournal } from '@/store/hooks';

const LONGEST_IN_DISPLAY_TYPE = 140;

type Props = { questId: string; opener?: string | null };

/** The words to go in with: the last rehearsal's, or else the opener. */
export function ScriptCard({ questId, opener }: Props): ReactNode {
  const rehearsal = lastRehearsal(useJournal(), questId);
  const words = rehearsal?.script ?? opener;
  if (!words) return null;
  return (
    <Card edge="earned">
      <Eyebrow>{rehearsal ? 'Your script' : 'You could say'}</Eyebrow>
      <Text
        selectable
        variant={words.length > LONGEST_IN_DISPLAY_TYPE ? 'body' : 'display'}
      >{`“${words}”`}</Text>
    </Card>
  );
}
