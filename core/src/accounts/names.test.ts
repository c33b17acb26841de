import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitName } from './splitName';
import { isUsername, suggestUsername } from './usernames';

test.each([
  ['Mert Işık', [], 'mert.i'],
  ['  Ayşe Gül  ÖZTÜRK ', [], 'ayse.o'],
  ['İlker', [], 'ilker'],
  ['Su', [], 'su1'],
  ['Deniz Kaya', ['deniz.k', 'deniz.k2'], 'deniz.k3'],
  ["D'Arcy 🙂", [], 'darcy'],
  ['Мария', [], ''],
])('for "%s", with %j taken, the username "%s" is suggested', (name, taken, username) => {
  expect(suggestUsername(name, taken)).toBe(username);
});

test('a suggested username is always one that can be saved', () => {
  const isFit = (name) => {
    const first = suggestUsername(name, []);
    const second = suggestUsername(name, [first]);
    return first === '' || (isUsername(first) && isUsername(second) && first !== second);
  };

  fc.assert(fc.property(fc.string({ maxLength: 80, size: 'max' }), isFit), { seed: 1 });
});

test.each([
  ['Kahve Durağı Kadıköy', ['KAHVE DURAĞI Moda'], 'Kahve Durağı', 'Kadıköy'],
  ['Kahve Durağı Moda 2', ['Kahve Evi', 'Kahve Durağı Moda 1'], 'Kahve Durağı Moda', '2'],
  ['Kahve Durağı Moda', ['Kahve Durağı Moda Sahil'], 'Kahve Durağı', 'Moda'],
  ['Kadıköy Branch', ['Moda Branch'], '', 'Kadıköy Branch'],
])('"%s" beside %j is parted into "%s" and "%s"', (name, others, shared, own) => {
  expect(splitName(name, others)).toEqual({ shared, own });
});
