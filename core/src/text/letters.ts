/** Lower-cases text, reading İ, I and ı all as i, whatever keyboard they came from. */
export function foldCase(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[İIı]|i\u0307/g, 'i')
    .toLowerCase();
}

function foldForSearch(text: string): string {
  const withoutAccents = foldCase(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  return withoutAccents.trim();
}

/** Whether the text holds every word of the search, whatever their case and Turkish letters. */
export function matchesSearch(text: string, search: string): boolean {
  const folded = foldForSearch(text);
  return foldForSearch(search)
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
