import { tidyText } from './tidy';

/** Lower-cases text, reading İ, I and ı all as i, whatever keyboard they came from. */
export function foldCase(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[İIı]|i\u0307/g, 'i')
    .toLowerCase();
}

/** Lower-cases text and takes the marks off its letters, so that "Işık" reads "isik". */
export function plainLetters(text: string): string {
  return foldCase(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Whether the text holds every word of the search, whatever their case and Turkish letters. */
export function matchesSearch(text: string, search: string): boolean {
  const folded = plainLetters(text);
  return plainLetters(tidyText(search))
    .split(/\s+/)
    .every((word) => folded.includes(word));
}

/** Turkish alphabetical order, which also suits English names. */
export const compareNames: (first: string, second: string) => number = new Intl.Collator('tr')
  .compare;

export function initialsOf(name: string, most = 2): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return letters.slice(0, most).join('').toLocaleUpperCase('tr');
}
