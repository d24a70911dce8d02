import { type QuestForm } from '@/domain/journal/forms';
import { type Outcome } from '@/domain/journal/model';

export const HAPPENINGS: Record<Outcome, string[]> = {
  yes: [
    'They said “of course” and carried on.',
    'It took ten seconds. They even smiled.',
    'My voice wobbled, and nobody noticed.',
    '',
  ],
  no: [
    'A polite no, and then we talked about something else.',
    "They couldn't, and seemed sorry about it.",
    '',
  ],
  mixed: ['Not this week, but maybe next.', 'They agreed to half of it.'],
  didnt_happen: ['I got as far as the door.', 'They left before I could.'],
};

export const LOOKS_BACK = [
  'Nobody remembers it but me.',
  'Still a little warm in the face, but glad I did it.',
  'I had forgotten all about it until now.',
  '',
];

export const NOTES = [
  'The minute before is always worse than the thing itself.',
  'I didn’t apologise first this time. That felt new 🙂',
  'Noticed that I hold my breath while I wait for the answer.\nNext time: breathe out, then ask.',
];

export const OWN_QUEST: QuestForm = {
  title: 'Ask the choir if they have a place',
  instructions: 'Catch the organiser after the Thursday rehearsal.',
  category: 'everyday',
  stat: 'social',
  difficulty: 3,
};
