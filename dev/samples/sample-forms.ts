import { type LocalDate } from '@/domain/calendar/dates';
import {
  type AttemptForm,
  type CheckInForm,
  type EntryForm,
} from '@/domain/journal/forms';
import { type Outcome, type Quest, type Verdict } from '@/domain/journal/model';

import { type Random } from './random';
import { STORIES } from './stories';
import {
  ANNOYING,
  FEAR_ENDINGS,
  FEELINGS,
  LESSONS,
  LOOKS_BACK,
  MOODS_BY_TONE,
  NOTES,
  type OwnFear,
  SEEMING_ODD,
  SETTLING,
  STUMBLING,
  type Tone,
} from './words';

type Occasion = {
  quest: Quest;
  date: LocalDate;
  /** Runs from 0 to 1 through the journal, and the fear falls with it. */
  progress: number;
  isBadDay: boolean;
  mayBackOut: boolean;
};

type Telling = [Outcome, string];

/** Each quest's ordinary outcomes, to be dealt so that no story is told twice soon. */
const TELLINGS = new Map(
  Object.entries(STORIES).map(([id, story]): [string, Telling[]] => [
    id,
    [
      ...story.yes.map((text): Telling => ['yes', text]),
      ...story.no.map((text): Telling => ['no', text]),
      ['mixed', story.mixed],
    ],
  ])
);

/** How far the discomfort lands from the fear. */
const SHIFTS: Record<Verdict, [number, number]> = {
  no: [-4, -2],
  partly: [-2, 0],
  yes: [0, 2],
};

const RETYPINGS: ((text: string) => string)[] = [
  (text) => text.toLowerCase(),
  (text) => text.toLowerCase().replace(/'/g, ''),
  (text) => text.replace(/'/g, '’'),
  (text) => `${text}.`,
  (text) => `${text}!`,
];

const asRating = (value: number): number =>
  Math.max(0, Math.min(10, Math.round(value)));

const join = (...sentences: (string | false | undefined)[]): string =>
  sentences.filter(Boolean).join(' ');

function toneOf({
  actualDiscomfort: felt,
}: Pick<AttemptForm, 'actualDiscomfort'>): Tone {
  if (felt === null) return 'backedOut';
  if (felt >= 7) return 'hard';
  return felt >= 4 ? 'shaky' : 'easy';
}

function asTyped(random: Random, fear: string): string {
  const text = random.chance(0.12) ? fear + random.deal(FEAR_ENDINGS) : fear;
  return random.chance(0.2) ? random.pick(RETYPINGS)(text) : text;
}

function pickVerdict(random: Random, isBadDay: boolean): Verdict {
  if (random.chance(isBadDay ? 0.5 : 0.02)) return 'yes';
  return random.chance(isBadDay ? 0.6 : 0.12) ? 'partly' : 'no';
}

function pickOwnFear(random: Random, quest: Quest): OwnFear {
  if (random.chance(0.25)) return STUMBLING;
  return quest.stat === 'social' ? SEEMING_ODD : ANNOYING;
}

function tell(
  random: Random,
  { id }: Quest,
  { happened, isWorst }: { happened: boolean; isWorst: boolean }
): Telling {
  if (!happened) return ['didnt_happen', STORIES[id]!.didnt_happen];
  return isWorst ? ['no', STORIES[id]!.worst] : random.deal(TELLINGS.get(id)!);
}

/** The verdict is drawn first, and the ratings and words follow from it. */
export function sampleForm(
  random: Random,
  { quest, date, progress, isBadDay, mayBackOut }: Occasion
): AttemptForm {
  const verdict = pickVerdict(random, isBadDay);
  // No story has the quest's own fear coming partly true.
  const ownFear =
    verdict === 'partly' || random.chance(0.55)
      ? pickOwnFear(random, quest)
      : undefined;
  const happened = !(mayBackOut && random.chance(isBadDay ? 0.35 : 0.06));
  const isWorst = verdict === 'yes' && !ownFear;
  const [outcome, story] = tell(random, quest, { happened, isWorst });

  const usualFear = 7.5 - 5 * progress + quest.difficulty / 2;
  const fearLevel = asRating(
    usualFear + random.between(-1, 1) + Number(isBadDay)
  );
  const felt = Math.max(
    fearLevel + random.between(...SHIFTS[verdict]),
    verdict === 'yes' ? 5 : 0
  );
  const actualDiscomfort = happened ? asRating(felt) : null;
  const tone = toneOf({ actualDiscomfort });

  const actualText = join(
    story,
    happened && ownFear && random.deal(ownFear[verdict]),
    random.chance(0.7) && random.deal(FEELINGS[tone]),
    tone === 'shaky' &&
      random.chance(0.4) &&
      `${random.deal(SETTLING)} ${5 * random.between(1, 9)} minutes.`
  );
  return {
    fearText: asTyped(random, ownFear?.text ?? quest.commonFears[0]!),
    fearLevel,
    outcome,
    fearCameTrue: happened && random.chance(0.88) ? verdict : null,
    actualDiscomfort,
    actualText: random.chance(0.92) ? actualText : '',
    note: random.chance(0.12) ? sampleNote(random, tone) : '',
    date,
  };
}

function sampleNote(random: Random, tone: Tone): string {
  const note = random.deal(NOTES[tone]);
  return random.chance(0.6) ? `${note}\n${random.deal(LESSONS[tone])}` : note;
}

export function sampleEntry(random: Random, attempt: AttemptForm): EntryForm {
  const tone = toneOf(attempt);
  return {
    body: sampleNote(random, tone),
    mood: random.pick(MOODS_BY_TONE[tone]),
  };
}

export function sampleCheckIn(
  random: Random,
  attempt: AttemptForm
): CheckInForm {
  const tone = toneOf(attempt);
  const felt = attempt.actualDiscomfort ?? attempt.fearLevel;
  const eased = tone === 'hard' ? random.between(-1, 2) : random.between(1, 3);
  const text = join(
    random.chance(0.85) && random.deal(LOOKS_BACK[tone]),
    random.chance(0.6) && random.deal(LESSONS[tone])
  );
  return { rating: asRating(felt - eased), text };
}
