import { dueCheckIns } from '@/domain/attempts/check-ins';
import { openPredictions } from '@/domain/attempts/predictions';
import { questsFrom } from '@/domain/quests/catalog';
import { fold } from '@/domain/words/fold';

import { sampleJournal } from './sample-journal';
import { STORIES } from './stories';

const today = '2027-01-21';
const attemptsOf = (journal) => journal.attempts.latest(() => true).reverse();
const mean = (rows, field) =>
  rows.reduce((sum, row) => sum + row[field], 0) / rows.length;

it.each([1, 3, 24, 200])(
  'has %i attempts, a check-in due for yesterday and a prediction open',
  (size) => {
    const journal = sampleJournal({ size, seed: 1, today });

    expect(journal.attempts.size).toBe(size);
    expect(dueCheckIns(journal, today)[0].date).toBe('2027-01-20');
    expect([
      journal.settings.currentQuestId,
      ...openPredictions(journal).map((each) => each.questId),
    ]).toEqual(['ask-for-the-other-table', 'ask-for-the-other-table']);
  }
);

describe.each([1, 2, 3])('60 attempts from seed %i', (seed) => {
  const attempts = attemptsOf(sampleJournal({ size: 60, seed, today }));

  it('show six weeks of fear falling on harder quests', () => {
    const [early, late] = [attempts.slice(0, 15), attempts.slice(-15)];
    const change = (field) => mean(late, field) - mean(early, field);

    expect(attempts[0].date).toBe('2026-12-10');
    expect(change('fearLevel')).toBeLessThan(-2);
    expect(change('difficulty')).toBeGreaterThan(1);
  });

  it('come back to one fear, typed in more than one way', () => {
    const typed = attempts
      .map((attempt) => attempt.fearText)
      .filter((text) => fold(text) === 'THEYLL BE ANNOYED WITH ME');

    expect(typed.length).toBeGreaterThanOrEqual(10);
    expect(new Set(typed).size).toBeGreaterThan(1);
  });

  it('have back-outs, fears that came true and missing verdicts', () => {
    const kinds = attempts.map(({ outcome, fearCameTrue }) =>
      outcome === 'didnt_happen' ? outcome : fearCameTrue
    );

    expect(new Set(kinds)).toEqual(
      new Set(['no', 'partly', 'yes', null, 'didnt_happen'])
    );
  });
});

describe('2,000 attempts', () => {
  const attempts = attemptsOf(sampleJournal({ size: 2_000, seed: 1, today }));

  it('each tell the story of their quest and outcome', () => {
    const misfits = attempts.filter((attempt) => {
      const story = STORIES[attempt.questId];
      const mayBeWorst =
        attempt.outcome === 'no' && (attempt.fearCameTrue ?? 'yes') === 'yes';
      const texts = [story[attempt.outcome], mayBeWorst ? story.worst : []];
      return (
        attempt.actualText !== '' &&
        !texts.flat().some((text) => attempt.actualText.startsWith(text))
      );
    });

    expect(misfits).toEqual([]);
  });

  it('are mostly in words of their own, so that no cache flatters a benchmark', () => {
    const texts = new Set(attempts.map((attempt) => attempt.actualText));

    expect(texts.size).toBeGreaterThan(1_400);
  });
});

it('has stories only for free quests', () => {
  const free = questsFrom('free').map((quest) => quest.id);

  expect(Object.keys(STORIES).filter((id) => !free.includes(id))).toEqual([]);
});
