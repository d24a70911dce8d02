import { EMPTY_JOURNAL } from '../journal/empty-journal';
import { searchLibrary, WHOLE_LIBRARY } from './library';

// Everyday searches, under the quest that each is after. Model-labelled.
const SEARCHES = {
  'decline-an-extra-task': ['say no', 'saying no', 'saying no to my boss'],
  'ask-for-a-first-date': ['ask out', 'asking someone out', 'ask a girl out'],
  'ask-for-better-pay': [
    'raise',
    'pay rise',
    'salary',
    'ask for a raise',
    'ask my boss for more money',
    'how do i ask for a pay increase',
    'negotiate salary',
    'payrise',
  ],
  'set-a-limit-with-family': [
    'boundaries',
    'setting boundaries with parents',
    'tell my mum no',
  ],
  'start-a-little-small-talk': [
    'small-talk',
    'talk to strangers',
    'starting conversations',
  ],
  'end-it-honestly': [
    'break up',
    'breaking up with my boyfriend',
    'dumping someone',
  ],
  'hand-in-your-notice': ['quit my job', 'resign', 'leaving my job'],
  'make-an-overdue-apology': ['apologize', 'saying sorry'],
  'compliment-a-choice': ['compliments'],
  'phone-with-one-question': ['phone calls', 'call the doctor'],
  'knock-about-the-noise': ['noisy neighbors', 'neighbours playing loud music'],
  'take-something-back': ['refund', 'return something to the shop'],
  'make-a-lower-offer': ['haggling', 'discount'],
  'ask-for-a-day-off': ['vacation', 'time off', 'take a day off work'],
  'ask-for-more-time': ['deadlines', 'ask for an extension'],
  'ask-what-promotion-takes': ['promotion'],
  'offer-a-talk': ['public speaking', 'give a presentation'],
  'invite-an-acquaintance': ['making friends'],
  'send-a-connection-note': ['networking'],
  'ask-for-one-thing-to-improve': ['feedback'],
  'speak-up-in-the-chair': ['haircut', 'bad haircut'],
  'ask-for-it-back': ['owes me money', 'get my money back from a friend'],
  'ask-to-meet-again': ['second date'],
  'say-i-love-you-first': ['i love you'],
  'raise-living-together': ['moving in together'],
  'say-the-workload-is-too-much': ['burnout', 'too much work'],
  'ask-a-question-in-a-meeting': ['speak up in meetings'],
  'ask-for-real-help': ['asking for help'],
  'point-out-a-wrong-order': [
    'wrong order',
    'send food back',
    'complaint',
    'my food is cold',
  ],
  'cancel-and-stay-cancelled': ['cancel gym'],
  'propose-a-different-week': ['working from home', 'work part time'],
  'finish-your-sentence': ['being interrupted'],
  'own-a-mistake': ['mistakes', 'admit i was wrong'],
  'say-that-you-are-flirting': ['flirt'],
  'ask-to-share-the-load': ['chores'],
  'name-the-fade': ['ghosted'],
  'counter-a-job-offer': ['negotiating'],
  'offer-your-number': ['give my number', 'ask for her number'],
  'write-to-a-lost-friend': ['old friends', 'reconnecting with friends'],
  'point-out-the-queue': ['cutting in line'],
  'delegate-a-whole-task': ['delegating'],
  'talk-about-children': ['kids'],
  'ask-about-marriage': ['proposing marriage', 'getting engaged'],
  'suggest-couples-counselling': ['therapy'],
  'ask-someone-to-move-out': ['roommate'],
  'admit-a-forgotten-name': ['forgot their name'],
  'turn-down-an-invitation': ['decline an invite', 'cancel plans'],
  'ask-what-the-interview-involves': ['job interviews'],
  'disagree-with-a-friend': ['disagreeing'],
  'offer-to-say-a-few-words': ['wedding speech'],
  'send-the-first-message': [
    'texting first',
    'message someone on a dating app',
  ],
  'turn-up-on-your-own': ['going somewhere alone', 'join a club'],
  'say-how-you-feel': ['tell my crush'],
  'follow-up-once': ['chase an email', 'unpaid invoice'],
  'introduce-yourself-at-work': ['introducing myself'],
  'own-a-pang-of-jealousy': ['jealous'],
  'ask-for-cover': ['swap shifts'],
  'tell-a-friend-it-hurt': ['friend hurt my feelings'],
  'reclaim-your-credit': ['coworker takes credit for my work'],
  'ask-where-this-is-going': ['what are we'],
  'ask-to-meet-their-family': ['meet the parents'],
  'settle-who-pays': ['splitting the bill'],
  'ask-to-be-checked-on-less': ['micromanaging boss'],
  'decline-a-date-kindly': ['let someone down gently'],
  'ask-for-a-reference': ['references'],
  'refuse-a-loan': ['lending money'],
  'say-hello-first': ['say hi to a neighbour'],
  'say-how-you-really-are': ['feeling depressed'],
  'apply-without-every-box': ['applying for jobs'],
  'claim-what-you-spent': ['expenses'],
  'admit-you-are-nervous': ['first date nerves'],
  'raise-how-you-are-treated': ['colleague is rude to me'],
  'ask-for-an-evening-alone': ['need some space from my partner'],
  'put-an-idea-forward': ['sharing ideas at work'],
  'ask-someone-to-mentor-you': ['find a mentor'],
  'throw-your-own-gathering': ['throw a party'],
  'tell-family-who-you-love': ['coming out'],
  'ask-where-something-is': ['asking directions'],
};

it.each([
  ['no packs', []],
  ['every pack', ['dating', 'career', 'everyday']],
])('puts the obvious quest in the first three, with %s', (_, packs) => {
  const firstThree = (search) =>
    searchLibrary(
      { journal: EMPTY_JOURNAL, packs },
      { ...WHOLE_LIBRARY, search }
    )
      .slice(0, 3)
      .map((quest) => quest.id);
  const missed = Object.entries(SEARCHES).flatMap(([id, searches]) =>
    searches.filter((search) => !firstThree(search).includes(id))
  );

  expect(missed).toEqual([]);
});
