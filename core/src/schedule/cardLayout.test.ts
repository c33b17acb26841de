import { expect, test } from 'vitest';
import { LIMITS } from '../limits';
import { layOutCard } from './cardLayout';

const TEAM_SIZES = Array.from({ length: LIMITS.members }, (_, index) => index + 1);

/** In points, inside A4's margins and under the title. */
const ROOM = { landscape: { width: 770, height: 440 }, portrait: { width: 523, height: 680 } };

test('a team of any size has a row for everyone', () => {
  const cutShort = TEAM_SIZES.filter((size) => {
    const { tables, peoplePerTable } = layOutCard(size);
    return tables.length * peoplePerTable < size;
  });

  expect(cutShort).toEqual([]);
});

test("at the page's width, no team's drawing is taller than the page", () => {
  const tooTall = TEAM_SIZES.filter((size) => {
    const { orientation, width, height } = layOutCard(size);
    return (height * ROOM[orientation].width) / width > ROOM[orientation].height;
  });

  expect(tooTall).toEqual([]);
});
