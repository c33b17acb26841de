import { foldCase } from '../text/letters';

function countSharedWords(words: string[], otherName: string): number {
  const otherWords = foldCase(otherName).split(' ');
  const firstDifferent = words.findIndex((word, place) => foldCase(word) !== otherWords[place]);
  return firstDifferent === -1 ? words.length - 1 : firstDifferent;
}

/** Parts a workspace's name into the start that another shares, and the rest, which tells it apart. */
export function splitName(name: string, otherNames: string[]): { shared: string; own: string } {
  const words = name.split(' ');
  const count = Math.max(0, ...otherNames.map((other) => countSharedWords(words, other)));
  return { shared: words.slice(0, count).join(' '), own: words.slice(count).join(' ') };
}
