import {
  type Category,
  type ChecklistItem,
  type Difficulty,
  type Mood,
  type Outcome,
  type QuestKind,
  type Stat,
  type Verdict,
} from '../journal/model';
import { type ProductId } from '../purchases/products';

export const CATEGORY_LABELS: Record<Category, string> = {
  everyday: 'Everyday',
  work: 'Work',
  dating: 'Dating',
};

export const STAT_LABELS: Record<Stat, string> = {
  social: 'Social',
  professional: 'Professional',
  romantic: 'Romantic',
  resilience: 'Resilience',
  boldness: 'Boldness',
};

export const OUTCOME_LABELS: Record<Outcome, string> = {
  yes: 'Yes',
  no: 'No',
  mixed: 'Mixed',
  didnt_happen: "Didn't happen",
};

export const OUTCOME_HINT =
  "How did they answer? If you weren't asking for anything, choose Yes if they took it well.";

export const OWN_ASK_LABEL = 'An ask of your own';

export const FEAR_FIRST_HINT = 'First write your fear. Then go and try it.';

export const INCOMPLETE_LABEL = 'complete on phone';

export const VERDICT_LABELS: Record<Verdict, string> = {
  no: 'Not at all',
  partly: 'Partly',
  yes: 'It did',
};

export const DIFFICULTY_MEANINGS: Record<Difficulty, string> = {
  1: 'Over in seconds, and a no is unlikely.',
  2: 'A small ask that might get a no.',
  3: 'Telling someone a real preference or limit.',
  4: 'Something that matters, where a no would sting.',
  5: "The conversation you've been putting off.",
};

export const CHECKLIST_LABELS: Record<ChecklistItem, string> = {
  firstSentence: 'My first sentence',
  whenAndWhere: 'When and where',
  ifNo: "What I'll say to a no",
};

export const MOOD_LABELS: Record<Mood, string> = {
  1: 'Low',
  2: 'Uneasy',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

export const PRODUCT_LABELS: Record<ProductId, string> = {
  dating: 'Dating',
  career: 'Career',
  everyday: 'Everyday Boldness',
  bundle: 'All three packs',
};

export const PRODUCT_BLURBS: Record<ProductId, string> = {
  dating: 'From a first hello to saying what you need from someone you love.',
  career: 'Be heard, find your next step and ask for what your work is worth.',
  everyday: 'Speak up with friends, family, neighbours and strangers.',
  bundle: 'Dating, Career and Everyday Boldness together.',
};

export const describeArea = ({ category, stat }: QuestKind): string =>
  `${CATEGORY_LABELS[category]} · ${STAT_LABELS[stat]}`;

export const describeQuest = (quest: QuestKind): string =>
  `${describeArea(quest)} · Difficulty ${quest.difficulty}`;

export const formatNumber = (value: number): string =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ',');

export const plural = (
  count: number,
  one: string,
  many: string = `${one}s`
): string => `${formatNumber(count)} ${count === 1 ? one : many}`;

export const times = (count: number): string =>
  count === 1 ? 'once' : count === 2 ? 'twice' : plural(count, 'time');
