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
import { type Quest, type QuestFacts } from '@/domain/journal/model';
import { factsOf, JOURNEYS, questsFrom } from '@/domain/quests/catalog';
import { saveQuest } from '@/domain/quests/custom-quests';
import { rehearse } from '@/domain/quests/rehearsals';
import { skipQuest } from '@/domain/quests/suggestions';

import { newId } from '../stand-ins/new-id';
import { type Random, seededRandom } from './random';
import { sampleCheckIn, sampleEntry, sampleForm } from './sample-forms';
import { STORIES } from './stories';
import { ANNOYING, FIRST_ENTRY, OWN_QUEST } from './words';

const QUESTS = questsFrom('free').filter(({ id }) => id in STORIES);
const SKIPPED = questsFrom('free').filter(
  (quest) => quest.difficulty <= 3 && !QUESTS.includes(quest)
);
const questCalled = (id: string): Quest =>
  QUESTS.find((quest) => quest.id === id)!;
const FAVOURITE = questCalled('ask-for-the-other-table');
const FIRST_STEPS = JOURNEYS[0]!.questIds.slice(0, 2).map(questCalled);

const BY_DIFFICULTY = [1, 2, 3, 4].map((difficulty) =>
  QUESTS.filter(
    (quest) => quest.difficulty === difficulty && quest !== FAVOURITE
  )
);

/** Harder as the journal goes on, and not one of those just tried. */
function pickQuest(random: Random, progress: number, recent: Quest[]): Quest {
  const level = Math.floor(0.1 + 2.2 * progress + 1.4 * random.next());
  const quest = random.deal(BY_DIFFICULTY[level]!);
  return recent.includes(quest) ? pickQuest(random, progress, recent) : quest;
}

/** One more attempt, as it would be at `progress`, from 0 to 1, through a journal. */
export function sampleAttempt(
  random: Random,
  progress: number,
  date: LocalDate
): { facts: QuestFacts; form: AttemptForm } {
  const quest = pickQuest(random, progress, []);
  const occasion = { quest, date, progress, isBadDay: false, mayBackOut: true };
  return { facts: factsOf(quest), form: sampleForm(random, occasion) };
}

type Step = { random: Random; quest: Quest; form: AttemptForm; day: LocalDate };

const momentAt = (random: Random, day: LocalDate, hour: number): Moment => ({
  at: `${day}T${hour}:${random.between(10, 59)}:00.000Z`,
  today: day,
  newId: () => newId(random.next),
});

function begin(random: Random, day: LocalDate): Journal {
  const moment = momentAt(random, day, 10);
  const onboarded = withDevice(
    withSettings(EMPTY_JOURNAL, { onboarded: true }),
    { toldOfLockScreen: true }
  );
  return saveEntry(
    saveQuest(onboarded, { id: moment.newId(), form: OWN_QUEST }, moment.at),
    { form: { body: FIRST_ENTRY, mood: 2 } },
    moment
  );
}

/** Now and then, a skip or a rehearsal in the morning, or an entry afterwards. */
function withExtras(
  journal: Journal,
  { random, quest, form, day }: Step
): Journal {
  switch (random.between(1, 10)) {
    case 1: {
      const { id } = random.pick(SKIPPED);
      return skipQuest(journal, id, momentAt(random, day, 10));
    }
    case 2:
      return rehearse(
        journal,
        {
          questId: quest.id,
          form: { script: quest.opener ?? '', checklist: ['firstSentence'] },
        },
        momentAt(random, day, 10)
      );
    case 3:
      return saveEntry(
        journal,
        { form: sampleEntry(random, form) },
        momentAt(random, day, 15)
      );
    default:
      return journal;
  }
}

type Options = {
  /** The number of attempts. Up to 30 span three weeks, and 60 to 126 span six. */
  size: number;
  seed: number;
  today: LocalDate;
};

/** A made-up journal that ends yesterday, built by the app's own rules. */
export function sampleJournal({ size, seed, today }: Options): Journal {
  const random = seededRandom(seed);
  const span = Math.round(Math.max(21, Math.min(42, size * 0.7), size / 3));
  const days = Array.from({ length: span }, (_, i) => ({
    date: shiftDays(today, i - span),
    isBadDay: random.chance(0.14),
  })).filter((_, i) => i === 0 || i === span - 1 || random.chance(0.75));

  let journal = begin(random, days[0]!.date);
  let recent: Quest[] = [];
  for (let i = 0; i < size; i++) {
    const progress = size === 1 ? 1 : i / (size - 1);
    const position = progress * (days.length - 0.5);
    const day = days[Math.floor(position)]!;
    const quest =
      FIRST_STEPS[i] ??
      (i % 8 === 2 ? FAVOURITE : pickQuest(random, progress, recent));
    recent = [quest, ...recent.slice(0, 3)];

    const mayBackOut = i >= FIRST_STEPS.length && i < size - 1;
    const form = sampleForm(random, { ...day, quest, progress, mayBackOut });
    const hour = 11 + Math.floor(4 * (position % 1));
    const moment = momentAt(random, day.date, hour);
    const id = moment.newId();
    journal = logAttempt(journal, { id, facts: factsOf(quest), form }, moment);
    journal = withExtras(journal, { random, quest, form, day: day.date });
    if (day !== days.at(-1) && random.chance(0.8)) {
      journal = checkIn(
        journal,
        { attemptId: id, form: sampleCheckIn(random, form) },
        momentAt(random, shiftDays(day.date, 1), 10)
      );
    }
  }

  const fear = { fearText: ANNOYING.text, fearLevel: 4 };
  const lastMoment = momentAt(random, days.at(-1)!.date, 15);
  return goIn(journal, { quest: FAVOURITE, fear }, lastMoment);
}
