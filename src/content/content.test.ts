import { z } from 'zod';

import career from './career.json';
import dating from './dating.json';
import everyday from './everyday.json';
import free from './free.json';
import journeys from './journeys.json';

const CATEGORIES = ['dating', 'work', 'everyday'];
const STATS = ['social', 'professional', 'romantic', 'resilience', 'boldness'];
const DIFFICULTIES = [1, 2, 3, 4, 5];

const packs = [
  { name: 'dating', quests: dating, category: 'dating' },
  { name: 'career', quests: career, category: 'work' },
  { name: 'everyday', quests: everyday, category: 'everyday' },
];
const sets = [{ name: 'free', quests: free }, ...packs];
const allQuests = sets.flatMap((set) => set.quests);

// Words that say nothing about which ask a title describes.
const FILLER = new Set(
  `a about an and ask at for from get how if in is it of on one or out say
  someone something tell that the their them they thing to up what when with
  you your`.split(/\s+/)
);
// The share of their combined words at which two titles look alike.
const LOOK_ALIKE = 0.6;
// Anything shorter, such as "Thank you.", is bound to come up again.
const MIN_SENTENCE_WORDS = 4;

const words = (text) => text.toLowerCase().match(/[a-z]+(?:'[a-z]+)?/g) ?? [];
const spaced = (text) => ` ${words(text).join(' ')} `;
const sentences = (text) => text.split(/(?<=[.?!])\s+/);
const count = (quests, field, value) =>
  quests.filter((quest) => quest[field] === value).length;
const ordinary = (quests) => quests.filter((quest) => !quest.lifeEvent);
const duplicates = (values) =>
  values.filter((value, index) => values.indexOf(value) !== index);

function titleWords(title) {
  return new Set(
    words(title)
      .filter((word) => !FILLER.has(word))
      .map((word) => word.replace(/(?<=.{3})(ing|ed|es|e|s)$/, ''))
  );
}

function overlap(a, b) {
  const shared = [...a].filter((word) => b.has(word)).length;
  return shared / (a.size + b.size - shared);
}

function lookAlikes(titles) {
  const keyed = titles.map((title) => ({ title, keys: titleWords(title) }));
  return keyed.flatMap((a, index) =>
    keyed
      .slice(index + 1)
      .filter((b) => overlap(a.keys, b.keys) >= LOOK_ALIKE)
      .map((b) => [a.title, b.title])
  );
}

function repeatedSentences(texts) {
  return duplicates(
    texts
      .flatMap(sentences)
      .map(words)
      .filter((sentence) => sentence.length >= MIN_SENTENCE_WORDS)
      .map((sentence) => sentence.join(' '))
  );
}

const slug = z.string().regex(/^[a-z]+(-[a-z]+)*$/);
const prose = z
  .string()
  .regex(/^[A-Z]\S*( \S+)*$/, 'Start with a capital and use single spaces')
  .regex(/^[^‘’“”–—]*$/, 'Use straight apostrophes and no long dashes');
const line = prose.max(60).regex(/[^.]$/, 'Leave off the full stop');
const passage = prose.regex(/[.?!]$/, 'Finish the sentence');

const keyword = z
  .string()
  .regex(/^[a-z]+([ '-][a-z]+)*$/, 'Use lower-case words');

const questSchema = z.strictObject({
  id: slug,
  title: line,
  instructions: passage
    .max(280)
    .refine(
      (text) => [2, 3].includes(sentences(text).length),
      'Write two or three sentences'
    ),
  opener: passage
    .max(130)
    .refine((text) => !/[[\](){}<>_…]|\.\./.test(text), 'Leave no blanks'),
  commonFears: z.array(line).min(2).max(3),
  category: z.enum(CATEGORIES),
  stat: z.enum(STATS),
  difficulty: z.literal(DIFFICULTIES),
  smallerQuestId: slug.optional(),
  lifeEvent: z.literal(true).optional(),
  keywords: z.array(keyword).min(3).max(10),
});

const journeySchema = z.strictObject({
  id: slug,
  title: line,
  description: passage,
  questIds: z.array(slug).min(5).max(7),
});

const problems = (schema, entries) =>
  entries.flatMap((entry) =>
    (schema.safeParse(entry).error?.issues ?? []).map(
      (issue) => `${[entry.id, ...issue.path].join('.')}: ${issue.message}`
    )
  );

describe.each(sets)('the $name set', ({ quests }) => {
  it('has 75 quests', () => {
    expect(quests.length).toBe(75);
  });

  it('has well-formed fields', () => {
    expect(problems(questSchema, quests)).toEqual([]);
  });

  it.each(DIFFICULTIES)('has 10 or more at difficulty %i', (difficulty) => {
    expect(count(quests, 'difficulty', difficulty)).toBeGreaterThanOrEqual(10);
  });

  it('names a smaller quest for 80% of those above difficulty 1', () => {
    const harder = quests.filter((quest) => quest.difficulty > 1);
    const linked = harder.filter((quest) => quest.smallerQuestId);

    expect(linked.length / harder.length).toBeGreaterThanOrEqual(0.8);
  });

  it('links only to easier quests that need no other purchase', () => {
    const owned = [...free, ...quests];
    const broken = quests.filter(
      ({ smallerQuestId, difficulty }) =>
        smallerQuestId &&
        !owned.some(
          (quest) =>
            quest.id === smallerQuestId && quest.difficulty < difficulty
        )
    );

    expect(broken.map((quest) => quest.id)).toEqual([]);
  });
});

describe('life events', () => {
  const lifeEvents = allQuests
    .filter((quest) => quest.lifeEvent)
    .map((quest) => quest.id);
  const isLifeEvent = (id) => lifeEvents.includes(id);

  it.each([
    'end-it-honestly',
    'hand-in-your-notice',
    'report-a-serious-concern',
    'ask-about-marriage',
    'tell-family-who-you-love',
  ])('include %s', (id) => {
    expect(lifeEvents).toContain(id);
  });

  it('are never a step of a journey', () => {
    const steps = journeys.flatMap((journey) => journey.questIds);

    expect(steps.filter(isLifeEvent)).toEqual([]);
  });

  it('are never the smaller version of an ordinary quest', () => {
    const smaller = ordinary(allQuests).map((quest) => quest.smallerQuestId);

    expect(smaller.filter(isLifeEvent)).toEqual([]);
  });

  describe.each(CATEGORIES)('in the free %s quests', (category) => {
    const left = ordinary(free).filter((quest) => quest.category === category);

    it.each(DIFFICULTIES)(
      'leave one at difficulty %i, and five within a step of it',
      (difficulty) => {
        const near = left.filter(
          (quest) => Math.abs(quest.difficulty - difficulty) <= 1
        );

        expect(count(left, 'difficulty', difficulty)).toBeGreaterThanOrEqual(1);
        expect(near.length).toBeGreaterThanOrEqual(5);
      }
    );
  });
});

describe('the spread of the free set', () => {
  it.each(CATEGORIES)('has 20 or more in the %s category', (category) => {
    expect(count(free, 'category', category)).toBeGreaterThanOrEqual(20);
  });

  it.each(STATS)('has 10 or more for the %s stat', (stat) => {
    expect(count(free, 'stat', stat)).toBeGreaterThanOrEqual(10);
  });
});

describe.each(packs)('the spread of the $name pack', ({ quests, category }) => {
  it(`keeps to the ${category} category`, () => {
    expect(count(quests, 'category', category)).toBe(quests.length);
  });

  it('has 10 or more for each of at least three stats', () => {
    const built = STATS.filter((stat) => count(quests, 'stat', stat) >= 10);

    expect(built.length).toBeGreaterThanOrEqual(3);
  });
});

describe('the journeys', () => {
  it('are five, each with its own id', () => {
    expect(journeys).toHaveLength(5);
    expect(duplicates(journeys.map((journey) => journey.id))).toEqual([]);
  });

  it('have well-formed fields', () => {
    expect(problems(journeySchema, journeys)).toEqual([]);
  });

  it('use no quest twice, since a quest has one journeyId', () => {
    const steps = journeys.flatMap((journey) => journey.questIds);

    expect(duplicates(steps)).toEqual([]);
  });

  describe.each(journeys)('$title', ({ questIds }) => {
    const findFree = (id) => free.find((quest) => quest.id === id);

    it('is made of free quests', () => {
      expect(questIds.filter((id) => !findFree(id))).toEqual([]);
    });

    it('starts at difficulty 1 or 2 and never gets easier', () => {
      const climb = questIds.map((id) => findFree(id)?.difficulty);

      expect(climb[0]).toBeLessThanOrEqual(2);
      expect(climb).toEqual([...climb].sort((a, b) => a - b));
    });
  });
});

describe('all 300 quests', () => {
  it('have distinct ids', () => {
    expect(duplicates(allQuests.map((quest) => quest.id))).toEqual([]);
  });

  it('have no look-alike titles', () => {
    const titles = allQuests.map((quest) => quest.title);

    expect(duplicates(titles)).toEqual([]);
    expect(lookAlikes(titles)).toEqual([]);
  });

  it('have no keyword twice, nor one that the title already has', () => {
    const wasted = allQuests.flatMap(({ id, title, keywords }) =>
      [
        ...duplicates(keywords),
        ...keywords.filter((each) => spaced(title).includes(spaced(each))),
      ].map((each) => `${id}: ${each}`)
    );

    expect(wasted).toEqual([]);
  });

  it('repeat no sentence', () => {
    const texts = allQuests.flatMap((quest) => [
      quest.instructions,
      quest.opener,
      ...quest.commonFears,
    ]);

    expect(repeatedSentences(texts)).toEqual([]);
  });
});

describe('the checks for repeats', () => {
  it('flag a title that rewords another', () => {
    const pair = [
      'Ask for the table you actually want',
      'Get the table that you wanted',
    ];

    expect(lookAlikes(pair)).toEqual([pair]);
  });

  it('pass different asks that are phrased alike', () => {
    expect(lookAlikes(['Ask for a refund', 'Ask for a lift'])).toEqual([]);
  });

  it('flag a sentence reused inside a longer text', () => {
    expect(
      repeatedSentences([
        'Thank you. If not, leave it there.',
        'If not leave it there! Thank you.',
      ])
    ).toEqual(['if not leave it there']);
  });
});
