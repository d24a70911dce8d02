import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { pathTo } from '@/components/screen';
import {
  Button,
  Caption,
  Card,
  Eyebrow,
  Glyph,
  IconButton,
  Tappable,
  Text,
} from '@/components/ui';
import {
  type Attempt,
  type Difficulty,
  type Quest,
} from '@/domain/journal/model';
import { journeyLabel } from '@/domain/quests/next-on-journeys';
import { type Prompt, welcomeTitle } from '@/domain/today/prompt';
import { Quote } from '@/features/evidence';
import { useActions, useAppState } from '@/store/hooks';

const useStampCount = (): number =>
  useAppState((state) => state.journal.stamps.size);

function FirstHint(): ReactNode {
  return (
    <>
      <Text variant="display">{`Your ${useStampCount() === 0 ? 'first stamp' : 'evidence'} is one small ask away`}</Text>
      <Text tone="muted">
        Pick a quest and write what you fear. Then try it: any answer counts.
      </Text>
    </>
  );
}

function WelcomeBack({
  wentWell,
}: {
  wentWell: Attempt | undefined;
}): ReactNode {
  return (
    <>
      <Text variant="display">{welcomeTitle(useStampCount())}</Text>
      <Text tone="muted">
        {wentWell
          ? `Remember “${wentWell.questTitle}”? You feared ${wentWell.fearLevel} and felt ${wentWell.actualDiscomfort}.`
          : 'Start as small as you like.'}
      </Text>
      <Quote words={wentWell?.actualText ?? ''} lines={1} />
    </>
  );
}

function StepUp({ quest }: { quest: Quest }): ReactNode {
  const label = useAppState((state) => journeyLabel(state.journal, quest));
  return (
    <Tappable
      role="button"
      onPress={() => router.navigate(pathTo('quest', quest.id))}
      className="flex-row items-center gap-3 active:opacity-70"
    >
      <Glyph name="trending-up" look="bright" />
      <View className="flex-1 gap-0.5">
        <Eyebrow tone="earned">{label}</Eyebrow>
        <Text variant="strong">{quest.title}</Text>
        <Caption>{"A step up, whenever you're ready"}</Caption>
      </View>
    </Tappable>
  );
}

function Harder({ difficulty }: { difficulty: Difficulty }): ReactNode {
  const { changeSettings } = useActions();
  return (
    <>
      <Text variant="strong">Room for a little more?</Text>
      <Text tone="muted">{`Your last three at difficulty ${difficulty - 1} or above each felt 3 or less.`}</Text>
      <Button
        variant="link"
        icon="trending-up"
        label={`Try difficulty ${difficulty}`}
        className="self-start"
        onPress={() => changeSettings({ difficulty })}
      />
    </>
  );
}

export function PromptCard({ prompt }: { prompt: Prompt }): ReactNode {
  const { dismissPrompt } = useActions();
  const isGreeting =
    prompt.kind === 'first-hint' || prompt.kind === 'welcome-back';
  return (
    <Card
      edge={isGreeting ? 'earned' : undefined}
      className="flex-row items-start gap-0 py-0 pl-3 pr-0"
    >
      <View
        className={`flex-1 gap-0.5 ${prompt.kind === 'harder' ? 'pl-1 pt-3' : 'py-3'}`}
      >
        {prompt.kind === 'first-hint' && <FirstHint />}
        {prompt.kind === 'welcome-back' && (
          <WelcomeBack wentWell={prompt.wentWell} />
        )}
        {prompt.kind === 'step-up' && <StepUp quest={prompt.quest} />}
        {prompt.kind === 'harder' && <Harder difficulty={prompt.difficulty} />}
      </View>
      <IconButton
        name="x"
        label="Dismiss"
        onPress={() => dismissPrompt(prompt.kind)}
      />
    </Card>
  );
}
