import { form as undated } from '@test/test-app';

import { attemptForm, checkInForm, questForm } from './forms';

const form = (fields) => undated({ date: '2027-01-21', ...fields });

const faults = (schema, values) =>
  Object.fromEntries(
    (schema.safeParse(values).error?.issues ?? []).map((issue) => [
      issue.path[0],
      issue.message,
    ])
  );

const quest = (fields) => ({
  title: 'Ask',
  instructions: '',
  category: 'work',
  stat: 'social',
  difficulty: 2,
  ...fields,
});

it('names every missing field of an attempt at once', () => {
  const blank = form({
    fearText: ' \n',
    fearLevel: null,
    outcome: null,
    date: null,
    actualDiscomfort: null,
  });
  expect(faults(attemptForm, blank)).toEqual({
    fearText: 'Say what you fear, in a few words.',
    fearLevel: 'Choose a number from 0 to 10.',
    outcome: 'Choose an outcome.',
    date: 'Choose the day.',
    actualDiscomfort: 'Choose how uncomfortable it was.',
  });
});

it("takes a rating of 0, and asks no discomfort after didn't happen", () => {
  expect(
    faults(attemptForm, form({ fearLevel: 0, actualDiscomfort: 0 }))
  ).toEqual({});
  expect(
    faults(
      attemptForm,
      form({ outcome: 'didnt_happen', actualDiscomfort: null })
    )
  ).toEqual({});
});

it('counts code points after trimming', () => {
  const fear = '😨'.repeat(500);
  expect(attemptForm.parse(form({ fearText: `  ${fear}\n` })).fearText).toBe(
    fear
  );
  expect(faults(attemptForm, form({ fearText: `${fear}😨` }))).toEqual({
    fearText: "That's 1 character over the limit of 500.",
  });
});

it('takes 20,000 characters where no other limit is set', () => {
  expect(faults(checkInForm, { rating: 1, text: 'a'.repeat(20_000) })).toEqual(
    {}
  );
  expect(faults(checkInForm, { rating: 1, text: 'a'.repeat(20_002) })).toEqual({
    text: "That's 2 characters over the limit of 20,000.",
  });
});

it.each([
  [{ title: ' ab ' }, ['title']],
  [{ title: '😨😨' }, ['title']],
  [{ title: 'a'.repeat(80), instructions: 'a'.repeat(1_000) }, []],
  [
    { title: 'a'.repeat(81), instructions: 'a'.repeat(1_001) },
    ['title', 'instructions'],
  ],
])('holds a custom quest to its limits, case %#', (fields, atFault) => {
  expect(Object.keys(faults(questForm, quest(fields)))).toEqual(atFault);
});
