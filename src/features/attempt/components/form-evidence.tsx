import { type ReactNode, useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useReveal } from '@/components/screen';
import { Note } from '@/components/ui';
import { yourEvidence } from '@/domain/evidence/your-evidence';
import { availableQuest } from '@/domain/quests/catalog';
import { EvidenceCard } from '@/features/evidence';
import { SmallerOffer } from '@/features/quests';
import { useJournalState } from '@/store/hooks';

import { type FormPart } from '../attempt-form';
import { useQuestId } from '../hooks/use-quest-id';

// The scale stays under the finger for as long as a quick correction takes.
const PAUSE_MS = 600;

/** It waits for the fear level, so that it cannot sway the rating. */
export function FormEvidence({ form, questId: known }: FormPart): ReactNode {
  const state = useJournalState();
  const questId = useQuestId(form, known);
  const [fearText, fearLevel] = useWatch({
    control: form.control,
    name: ['fearText', 'fearLevel'],
  });
  const lastLevel = useRef(fearLevel);
  const reveal = useReveal();
  const part = useRef<View>(null);

  useEffect(() => {
    if (fearLevel === lastLevel.current) return undefined;
    lastLevel.current = fearLevel;
    const timer = setTimeout(() => {
      const hasError =
        form.getFieldState('fearText').invalid ||
        form.getFieldState('ask.title').invalid;
      if (part.current && !hasError) reveal(part.current, 'foot');
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [fearLevel, form, reveal]);

  const evidence =
    fearLevel !== null &&
    yourEvidence(state.journal, { questId, fearText, fearLevel });
  if (!evidence) return null;
  const quest = availableQuest(state, questId);
  return (
    <View ref={part} collapsable={false} className="gap-2.5">
      <EvidenceCard
        questId={questId}
        sentence={evidence.sentence}
        verdicts={evidence.verdicts}
      />
      {evidence.isMostlyTrue && (
        <Note icon="heart">
          {"That's hard, and you've kept trying. It's fine to go smaller."}
        </Note>
      )}
      {evidence.isMostlyTrue && quest && <SmallerOffer quest={quest} />}
    </View>
  );
}
