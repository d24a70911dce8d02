import { type QuestForm } from '@/domain/journal/forms';
import { type Mood, type Verdict } from '@/domain/journal/model';

/** How an attempt sat with the person. Every sentence about it is chosen by this. */
export type Tone = 'easy' | 'shaky' | 'hard' | 'backedOut';

/** A fear that follows the person from quest to quest, and what they saw of it. */
export type OwnFear = { text: string } & Record<Verdict, string[]>;

export const ANNOYING: OwnFear = {
  text: "They'll be annoyed with me",
  no: [
    'Nobody seemed to mind.',
    'Not a flicker of annoyance.',
    'I watched for the sigh and it never came.',
    'No eye-rolling that I could see.',
    'Nobody was cross.',
  ],
  partly: [
    'There was a small sigh.',
    'A bit short with me, maybe.',
    'One raised eyebrow.',
  ],
  yes: [
    'Properly irritated, and not hiding it.',
    'I got the sigh and the look.',
    'It clearly annoyed them.',
  ],
};

export const STUMBLING: OwnFear = {
  text: "I'll trip over my words",
  no: [
    'It came out in one piece.',
    'Said it just as I had practised.',
    'I sounded almost normal.',
    'No stumbling at all.',
  ],
  partly: [
    'Fumbled the start, then found it.',
    'Said “um” a lot, but got there.',
    'It came out a bit fast.',
  ],
  yes: [
    'It took me three goes to get the sentence out.',
    'The words came out in the wrong order.',
  ],
};

export const SEEMING_ODD: OwnFear = {
  text: "They'll act like I'm weird",
  no: [
    'Nobody found it strange.',
    'Apparently people do this all the time.',
    'It was treated as completely ordinary.',
  ],
  partly: ['There was a puzzled second.', 'A slightly odd pause first.'],
  yes: ['You would think I had two heads.', 'They plainly found it bizarre.'],
};

/** Each makes a fear into one that is seldom typed twice. */
export const FEAR_ENDINGS = [
  ', like last time',
  ', knowing my luck',
  ', I just know it',
  ", and I won't know what to do",
  ", and I'll want to disappear",
  ", and I'll think about it all night",
  ", and I'll wish I hadn't bothered",
  ", and I'm too tired for that today",
];

/** Each is finished with a number of minutes. */
export const SETTLING = [
  'Calm again within',
  'Back to normal after about',
  'It wore off in',
];

export const FEELINGS: Record<Tone, string[]> = {
  easy: [
    'Over before I knew it.',
    'Felt fine almost at once.',
    'Is that all it is?',
    'Hardly a flutter.',
    'My shoulders came down straight away.',
    'Quietly pleased with myself.',
  ],
  shaky: [
    'Heart going like anything.',
    'Warm in the face, but all right.',
    'Needed a cup of tea afterwards.',
    'Not comfortable, but bearable.',
    'Clammy hands the whole time.',
  ],
  hard: [
    'Wanted the floor to open.',
    'Still shaking an hour later.',
    'Felt sick for a good while.',
    'Had to go and sit somewhere quiet.',
  ],
  backedOut: [
    'Relieved, then cross with myself.',
    'Not today.',
    'So close.',
    'Too tired to be brave.',
    'I had the words ready, too.',
  ],
};

export const LOOKS_BACK: Record<Tone, string[]> = {
  easy: [
    'Nobody remembers it but me.',
    'I had forgotten all about it until now.',
    'It seems tiny today.',
    "Can't see what the fuss was about.",
    'Smiled when I thought of it.',
  ],
  shaky: [
    'A small wince, but glad I did it.',
    'Replayed it once or twice, then slept fine.',
    'It has mostly worn off.',
    'Awkward, and that is all it was.',
  ],
  hard: [
    'It still stings.',
    'Woke up going over it.',
    'Not ready to laugh about this one.',
  ],
  backedOut: [
    'Wish I had tried.',
    'Not asking has nagged at me more than a no would.',
    'It was too much for that day.',
  ],
};

export const LESSONS: Record<Tone, string[]> = {
  easy: [
    'Just say it.',
    'The waiting is the worst part.',
    'People are thinking about their own day.',
    'No need to apologise first.',
    'Remember this one next time.',
  ],
  shaky: [
    'I can be nervous and still do it.',
    'Breathe out, then speak.',
    'Go sooner, before it builds.',
    'One sentence is enough.',
  ],
  hard: [
    'It was still a fair thing to say.',
    'One bad go is only one.',
    'Not on no sleep again.',
    'I got through it, at least.',
  ],
  backedOut: [
    'Start smaller.',
    'Decide the first sentence beforehand.',
    'There will be another chance.',
  ],
};

export const NOTES: Record<Tone, string[]> = {
  easy: [
    'The minute before is always worse than the thing itself.',
    'I didn’t apologise first this time. That felt new 🙂',
    'How many years have I spent avoiding things this size?',
    'Walked home the long way, feeling about a foot taller.',
  ],
  shaky: [
    'Noticed that I hold my breath while I wait for the answer.',
    'My body sounds the alarm whatever I tell it. It does switch off by itself, though.',
    'Too much coffee beforehand. Hard to tell which part was nerves.',
    'Told my sister about all this. She said she rehearses phone calls too, and I had no idea.',
  ],
  hard: [
    'A rotten day. Writing it down so that it stops going round.',
    'Slept badly, skipped lunch, and then tried to be brave on top of that.',
    'Felt about nine years old again.',
  ],
  backedOut: [
    'I keep waiting to feel ready.',
    'Found four good reasons not to, and none of them was the real one.',
    'At least I noticed myself dodging it.',
  ],
};

export const MOODS_BY_TONE: Record<Tone, Mood[]> = {
  easy: [4, 5],
  shaky: [3, 4],
  hard: [1, 2],
  backedOut: [2, 3],
};

export const FIRST_ENTRY =
  'Starting this because I drank the wrong coffee again rather than say so.\nSmall things first.';

export const OWN_QUEST: QuestForm = {
  title: 'Ask the choir if they have a place',
  instructions: 'Catch the organiser after the Thursday rehearsal.',
  category: 'everyday',
  stat: 'social',
  difficulty: 3,
};
