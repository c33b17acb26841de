import { plainLetters } from '../text/letters';
import { tidyText } from '../text/tidy';

const SHORTEST = 3;
// Leaves room for an initial and a number.
const LONGEST_FIRST_NAME = 20;

/** A username as it is stored, however it was typed: "Ece. Ş" is `ece.s`. */
export function tidyUsername(typed: string): string {
  return plainLetters(tidyText(typed)).replace(/\s/g, '');
}

export function isUsername(text: string): boolean {
  return /^[a-z0-9._]{3,30}$/.test(text);
}

/** `mert.i` for Mert Işık, or `mert.i2` if that is taken. Empty for a name with no Latin letters. */
export function suggestUsername(name: string, taken: (string | null)[]): string {
  const [first, ...rest] = plainLetters(name)
    .split(/\s+/)
    .map((word) => word.replace(/[^a-z0-9]/g, ''))
    .filter(Boolean);
  if (!first) return '';

  const stem = [first.slice(0, LONGEST_FIRST_NAME), rest.at(-1)?.[0]].filter(Boolean).join('.');
  let username = stem.padEnd(SHORTEST, '1');
  for (let number = 2; taken.includes(username); number++) {
    username = `${stem}${number}`.padEnd(SHORTEST, '1');
  }
  return username;
}
