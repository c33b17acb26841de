import { expect, test } from 'vitest';
import { tidyLine, tidyText } from './tidy';

test.each([
  ['a zero-width space alone', '\u200b', ''],
  ['joiners and fillers alone', ' \u200d\u3164\u2800\ufe0f', ''],
  ['direction marks', '\u202eSüt\u200f ', 'Süt'],
  ['letters with combining marks', 's\u0327eker gu\u0308l', 'şeker gül'],
  ['a joined emoji', '👩‍🍳 ❤️', '👩‍🍳 ❤️'],
  ['a note of two lines', 'Milk\nEggs\n', 'Milk\nEggs'],
])('tidying %s', (_name, typed, stored) => {
  expect(tidyText(typed)).toBe(stored);
});

test('a title is kept to one line', () => {
  expect(tidyLine('Close \r\n\n the\u2028till\t')).toBe('Close the till');
});
