import { type ReactNode } from 'react';

import { FearChart } from '@/components/findings';
import { Card, Eyebrow } from '@/components/ui';
import { isRated } from '@/domain/evidence/evidence';
import { type Attempt } from '@/domain/journal/model';

const MOST_POINTS = 12;

/** Fear against discomfort over a quest's attempts, oldest first. It starts at two rated attempts. */
export function AttemptChart({
  attempts,
}: {
  attempts: readonly Attempt[];
}): ReactNode {
  const rated = attempts.filter(isRated);
  const points = rated.slice(-MOST_POINTS).map((attempt) => ({
    date: attempt.date,
    fear: attempt.fearLevel,
    felt: attempt.actualDiscomfort,
  }));
  if (points.length < 2) return null;

  const title = `Your ${rated.length > points.length ? 'last ' : ''}${points.length} ${attempts.length > rated.length ? 'rated ' : ''}attempts`;
  const feared = points.map(({ fear }) => fear).join(', ');
  const felt = points.map((point) => point.felt).join(', ');
  return (
    <Card edge="happened">
      <Eyebrow tone="happened">{title}</Eyebrow>
      <FearChart
        points={points}
        label={`${title}, oldest first. You feared ${feared}. You felt ${felt}.`}
      />
    </Card>
  );
}
