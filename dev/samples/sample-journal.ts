import { logAttempt } from '@/domain/attempts/attempts';
import { checkIn } from '@/domain/attempts/check-ins';
import { goIn } from '@/domain/attempts/predictions';
import { type LocalDate, shiftDays } from '@/domain/calendar/dates';
import { EMPTY_JOURNAL } from '@/domain/journal/empty-journal';
import { saveEntry } from '@/domain/journal/entries';
import { type AttemptForm } from '@/domain/journal/forms';
import {
  type Journal,
  type Moment,
  withDevice,
  withSettings,
} from '@/domain/journal/journal';
import {
  MOODS,
  type Outcome,
  type Quest,
  type QuestFacts,
  type Verdict,
} from '@/domain/journal/model';
import {
  factsOf,
  findQuest,
  JOURNEYS,
  questsFrom,
} from '@/domain/quests/catalog';
import { saveQuest } from '@/domain/quests/custom-quests';
import { rehearse } from '@/domain/quests/rehearsals';
import { skipQuest } from '@/domain/quests/suggestions';

import { newId } from '../stand-ins/new-id';
import { type Random, seededRandom } from './random';
import { HAPPENINGS, LOOKS_BACK, NOTES, OWN_QUEST } from './words';

const FREE = questsFrom('free');
const FAVOURITE = FREE.find((quest) => quest.id === 'ask-for-the-other-table')!;
const OUTCOME_ODDS: Outcome[] = [
  'yes',
  'yes',
  'yes',
  'yes',
  'yes',
  'no',
  'no',
  'no',
  'mixed',
  'didnt_happen',
];
const VERDICT_ODDS: (Verdict | null)[] = [
  'no',
  'no',
  'no',
  'no',
  'partly',
  'yes',
  null,
];

/** `progress` runs from 0 to 1 through the journal, and the fear falls with it. */
export function sampleAttempt(
  random: Random,
  progress: number,
  quest: Quest = random.pick(FREE)
): { facts: QuestFacts; form: AttemptForm } {
  const fearLevel = Math.round(8 - 4 * progress) + random.between(-1, 2);
  const outcome = random.pick(OUTCOME_ODDS);
  const form = {
    fearText: random.pick(quest.commonFears),
    fearLevel,
    outcome,
    fearCameTrue: random.pick(VERDICT_ODDS),
    actualDiscomfort: Math.max(
      0,
      Math.min(10, fearLevel - random.between(-1, 5))
    ),
    actualText: random.pick(HAPPENINGS[outcome]),
    note: random.chance(0.2) ? random.pick(NOTES) : '',
    date: null,
  };
  return { facts: factsOf(quest), form };
}

function withOddsAndEnds(
  journal: Journal,
  moment: Moment,
  random: Random
): Journal {
  const { id: questId, opener } = random.pick(FREE);
  switch (random.between(1, 10)) {
    case 1:
      return skipQuest(journal, questId, moment);
    case 2:
      return rehearse(
        journal,
        {
          questId,
          form: { script: opener ?? '', checklist: ['firstSentence'] },
        },
        moment
      );
    case 3:
      return saveEntry(
        journal,
        { form: { body: random.pick(NOTES), mood: random.pick(MOODS) } },
        moment
      );
    default:
      return journal;
  }
}

type Options = {
  /** The number of attempts. Up to 63 lie within three weeks. */
  size: number;
  seed: number;
  today: LocalDate;
};

/** A made-up journal that ends yesterday, built by the app's own rules. */
export function sampleJournal({ size, seed, today }: Options): Journal {
  const random = seededRandom(seed);
  const span = Math.max(21, Math.round(size / 3));
  const days = Array.from({ length: span }, (_, i) =>
    shiftDays(today, i - span)
  ).filter((_, i) => i === span - 1 || random.chance(0.7));
  const momentOn = (day: LocalDate): Moment => ({
    at: `${day}T${random.between(10, 15)}:${random.between(10, 59)}:00.000Z`,
    today: day,
    newId: () => newId(random.next),
  });

  let journal = withDevice(withSettings(EMPTY_JOURNAL, { onboarded: true }), {
    toldOfLockScreen: true,
  });
  let moment = momentOn(days[0]!);
  journal = saveQuest(
    journal,
    { id: moment.newId(), form: OWN_QUEST },
    moment.at
  );

  for (let i = 0; i < size; i++) {
    const progress = size === 1 ? 1 : i / (size - 1);
    const day = days[Math.round(progress * (days.length - 1))]!;
    const step =
      i < 2 ? findQuest(journal, JOURNEYS[0]!.questIds[i]!) : undefined;
    const quest = step ?? (i % 5 === 2 ? FAVOURITE : undefined);
    moment = momentOn(day);
    const id = moment.newId();
    journal = logAttempt(
      journal,
      { id, ...sampleAttempt(random, progress, quest) },
      moment
    );
    journal = withOddsAndEnds(journal, moment, random);
    if (day !== days.at(-1) && random.chance(0.8)) {
      const form = {
        rating: random.between(0, 3),
        text: random.pick(LOOKS_BACK),
      };
      journal = checkIn(
        journal,
        { attemptId: id, form },
        momentOn(shiftDays(day, 1))
      );
    }
  }

  const fear = { fearText: FAVOURITE.commonFears[0]!, fearLevel: 4 };
  return goIn(journal, { quest: FAVOURITE, fear }, moment);
}
