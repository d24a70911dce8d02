import { wordsOf } from '../words/fold';

/** A word of the search, ready to be looked for in folded text. */
export type Term = {
  word: string;
  /** Is in any text where a word starts with this one. */
  start: string;
  /** Is in any text that has a form of the word, and is quicker to rule out. */
  stem: string;
  /** The whole word in any form: ASKS and ASKED for ASKING. */
  whole: RegExp;
  reach: 'title' | 'withKeywords' | 'withAll';
};

export type Query = {
  /** What a quest must have. */
  terms: Term[];
  /** Each word followed closely by the next, which earns a better place. */
  phrases: RegExp[];
};

const FILLERS =
  ' A ABOUT AN AND AT BE BEING DO FOR FROM HER HIM HIS HOW I IM IN IS IT ME MY MYSELF OF ON OR OUR SOME SOMEBODY SOMEONE SOMETHING SOMEWHERE THAT THE THEIR THEM TO WANT WITH YOU YOUR YOURSELF ';
// Almost any quest can be put with one of these, whichever its title uses.
const GENERAL_VERBS =
  ' ASK ASKING GET GETTING GO GOING SAY SAYING TALK TALKING TELL TELLING ';

// I, IE and IN are endings half typed, so that a quest does not vanish mid-word.
const INFLECTED = /^([A-Z]{3,}?)(IES|IED|ING|IE|IN|ES|ED|E|I|S|Y)?$/;
const DOUBLED_CONSONANT = /..([BGLMNPT])\1$/;
const WORD_END = '(?![^ |,.?])';

/** A letter or two begin a word in almost any longer text. */
const SHORT_REACH = ['title', 'withKeywords'] as const;

/** The endings that go with this one, so that PARTY finds PARTIES and not PART. */
function endingsLike(ending: string): string {
  if (ending === 'E') return 'E[SD]?|ING';
  const withY = 'Y(?:S|ED|ING)?|IE[SD]?';
  if (ending === 'Y' || ending.startsWith('IE')) return withY;
  const plain = 'E?S?|ED|ING';
  return ending === 'I' ? `${plain}|${withY}` : plain;
}

function termOf(word: string): Term {
  // A script without case may join its words, as Japanese does.
  const space = word === word.toLowerCase() ? '' : ' ';
  const [, base, ending = ''] = INFLECTED.exec(word) ?? [];
  // The last letter may come doubled or not: CHAT and CHATTING, CALL and CALLING.
  const root = base && DOUBLED_CONSONANT.test(base) ? base.slice(0, -1) : base;
  // Of the characters that mean something in a pattern, `fold` leaves only $.
  const forms = root
    ? `(?:${word}|${root}+(?:${endingsLike(ending)}))`
    : word.replaceAll('$', '[$]');
  return {
    word,
    start: space + word,
    stem: root ?? space + word,
    whole: new RegExp(space + forms + WORD_END),
    reach: (space && SHORT_REACH[word.length - 1]) || 'withAll',
  };
}

/** Leaves out the words in `list`, unless that leaves none. */
function without(list: string, words: string[]): string[] {
  const left = words.filter((word) => !list.includes(` ${word} `));
  return left.length > 0 ? left : words;
}

export function parseQuery(search: string): Query {
  const words = without(FILLERS, wordsOf(search));
  const required = without(GENERAL_VERBS, words);
  const all = words.map(termOf);
  return {
    terms: all.filter(({ word }) => required.includes(word)),
    phrases: all
      .slice(1)
      .map(
        ({ whole }, i) =>
          new RegExp(`${all[i]!.whole.source}(?: [^ |,]+){0,2}?${whole.source}`)
      ),
  };
}
