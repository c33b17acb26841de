import type { Translate } from '../text/translate';

const LONGEST_LINE = 240;

function shorten(line: string): string {
  const letters = [...line.replaceAll('\n', ' ')];
  return letters.slice(0, LONGEST_LINE).join('') + (letters.length > LONGEST_LINE ? '…' : '');
}

export function bullet(item: string): string {
  return `• ${shorten(item)}`;
}

/** As many whole lines as fit, then "and N more". `total` also counts those that were not given. */
export function fitLines(
  t: Translate,
  lines: string[],
  characters: number,
  total = lines.length,
): string[] {
  let used = 0;
  const kept = lines.filter((line) => {
    used += line.length + 1;
    return used <= characters;
  });
  const count = total - kept.length;
  return count === 0 ? kept : [...kept, t('messages.andMore', { count })];
}
