import { excerpt } from './excerpt';

it.each([
  ['a\n\n b', 'a b'],
  [' \n', ''],
  ['abcdefg', 'abcdef…'],
  ['abcde🙂', 'abcde…'],
  ['abcd🙂e', 'abcd🙂…'],
])('shortens %j to %j', (text, short) => {
  expect(excerpt(text, 6)).toBe(short);
});
