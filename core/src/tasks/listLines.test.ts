import { expect, test } from 'vitest';
import { titlesIn } from './listLines';

test.each([
  ['bullets', '• Mop\n- Sweep\n*Dust', ['Mop', 'Sweep', 'Dust']],
  ['numbers', '1. Mop\n2) Sweep\n3-Çöpü at', ['Mop', 'Sweep', 'Çöpü at']],
  ['a repeated line', '1. Mop\n2. Sweep\n3. Mop', ['Mop', 'Sweep']],
  ['boxes', '- [ ] Mop\n☐ Sweep', ['Mop', 'Sweep']],
  ['empty lines and rules', '\r\nMop\r\n \r\n-----\r\nSweep', ['Mop', 'Sweep']],
  [
    'nothing of a number that is part of the task',
    '2 trays of buns\n-18 freezer\n10.30 check',
    ['2 trays of buns', '-18 freezer', '10.30 check'],
  ],
])('a pasted list loses %s', (_name, pasted, titles) => {
  expect(titlesIn(pasted)).toEqual(titles);
});
