import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import {
  DeadEndScreen,
  goToToday,
  NotFoundScreen,
  Screen,
  useLastSeen,
} from '@/components/screen';
import {
  Button,
  Card,
  Choices,
  Field,
  optionsOf,
  Text,
  Title,
} from '@/components/ui';
import { attemptsAtQuest } from '@/domain/evidence/quest-history';
import { type Outcome, OUTCOMES, type Quest } from '@/domain/journal/model';
import { currentQuest } from '@/domain/quests/current-quest';
import { OUTCOME_HINT, OUTCOME_LABELS } from '@/domain/words/labels';
import { useDescribeLogging } from '@/features/evidence';
import { QuestGate } from '@/features/quests';
import {
  useActions,
  useAppState,
  useJournalState,
  useServices,
} from '@/store/hooks';

import { NoCurrentQuest } from '../components/no-current-quest';

type Props = { quest: Quest; suggested: Outcome | null };

function Confirmation({ quest, suggested }: Props): ReactNode {
  const { quickLog, showToast } = useActions();
  const { newId } = useServices();
  // One id for the screen, so that a double tap is one record delivered twice.
  const [id] = useState(() => newId());
  const [outcome, setOutcome] = useState(suggested);

  const attempts = useAppState((state) =>
    attemptsAtQuest(state.journal, quest.id)
  );
  const [onArrival] = useState(
    () => new Set([id, ...attempts.map((each) => each.id)])
  );
  const meanwhile = attempts.findLast((each) => !onArrival.has(each.id));
  const describe = useDescribeLogging();
  if (meanwhile) {
    return (
      <DeadEndScreen
        icon="check-circle"
        title="That's logged"
        body={`You logged ${describe(meanwhile)}, so there's no need to do it here too.`}
      />
    );
  }

  function log(): void {
    if (!outcome || !quickLog({ id, questId: quest.id, outcome })) return;
    showToast("Logged. Add the details whenever you're ready.");
    goToToday();
  }

  return (
    <Screen
      back="Log attempt"
      footer={
        <Button label="Log it" disabled={outcome === null} onPress={log} />
      }
    >
      <Title>Log this attempt?</Title>
      <Card edge="earned">
        <Text variant="display">{quest.title}</Text>
      </Card>
      <Field label="Outcome" hint={OUTCOME_HINT}>
        <Choices
          label="Outcome"
          options={optionsOf(OUTCOMES, OUTCOME_LABELS)}
          value={outcome}
          onChange={setOutcome}
        />
      </Field>
      <Text tone="muted">
        The outcome is enough for now. The rest can wait.
      </Text>
    </Screen>
  );
}

/** Any app can fire a link, so this only ever asks. */
export function QuickLogScreen(): ReactNode {
  const params = useLocalSearchParams<{ quest?: string; outcome?: string }>();
  const currentId = useLastSeen(currentQuest(useJournalState())?.id);
  const questId = params.quest ?? currentId;
  const outcome = OUTCOMES.find((each) => each === params.outcome) ?? null;
  if (params.outcome !== undefined && !outcome) return <NotFoundScreen />;
  if (questId === undefined) return <NoCurrentQuest />;
  return (
    <QuestGate id={questId}>
      {(quest) => (
        <Confirmation key={outcome} quest={quest} suggested={outcome} />
      )}
    </QuestGate>
  );
}
