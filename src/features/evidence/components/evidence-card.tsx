import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, Caption, Card, Eyebrow, Text } from '@/components/ui';
import { happened } from '@/domain/evidence/evidence';
import { type LastWords, lastWords } from '@/domain/evidence/quest-history';
import { type Verdict } from '@/domain/journal/model';
import { useJournal } from '@/store/hooks';

import { Quote } from './quote';

const MOST_DOTS = 24;

const DOTS: Record<Verdict, string> = {
  no: 'border-happened',
  partly: 'border-feared',
  yes: 'border-feared bg-feared',
};

/** A dot for each test, filled as far as the fear came true. The sentence says the same. */
function VerdictDots({
  verdicts,
}: {
  verdicts: readonly Verdict[];
}): ReactNode {
  return (
    <View aria-hidden className="my-1 flex-row flex-wrap items-center gap-1">
      {verdicts.length > MOST_DOTS && <Caption>…</Caption>}
      {verdicts.slice(-MOST_DOTS).map((verdict, i) => (
        <View
          key={i}
          className={`size-4 overflow-hidden rounded-full border-2 ${DOTS[verdict]}`}
        >
          {verdict === 'partly' && <View className="h-full w-1/2 bg-feared" />}
        </View>
      ))}
    </View>
  );
}

function Words({ attempt, lookingBack, areHard }: LastWords): ReactNode {
  const [isAskedFor, setIsAskedFor] = useState(false);
  if (areHard && !isAskedFor) {
    return (
      <Button
        variant="link"
        label="Read what you wrote last time"
        className="self-start"
        onPress={() => setIsAskedFor(true)}
      />
    );
  }
  return (
    <>
      <Quote
        lead={happened(attempt) ? 'Last time:' : "Last time it didn't happen:"}
        words={attempt.actualText}
        lines={4}
      />
      <Quote lead="Looking back:" words={lookingBack} lines={4} />
    </>
  );
}

type Props = {
  questId: string;
  sentence: string | null;
  verdicts?: readonly Verdict[];
};

/** A sentence about the person's past, and what they wrote when they last met this quest. */
export function EvidenceCard({
  questId,
  sentence,
  verdicts = [],
}: Props): ReactNode {
  const words = lastWords(useJournal(), questId);
  if (sentence === null && !words) return null;
  return (
    <Card edge="happened" role="group" aria-label="Your evidence">
      <Eyebrow tone="happened">Your evidence</Eyebrow>
      {sentence !== null && <Text variant="display">{sentence}</Text>}
      {verdicts.length > 1 && <VerdictDots verdicts={verdicts} />}
      {words && <Words key={words.attempt.id} {...words} />}
    </Card>
  );
}
