import type { RefusalCode } from '../contract/refusal';
import type { Reading } from '../contract/tasks';
import { LIMITS } from '../limits';
import { foldCase } from '../text/letters';
import { tidyText } from '../text/tidy';

/** A sign, then digits with their separators, not run on into a time, a date or a range. */
const LEADING_NUMBER = /^([-+−–]?) ?(\d*(?:[.,]\d+)+|\d+)(?![.,:/-]?\d)/;
/** `1.250` is one and a quarter to some people, and over a thousand to others. */
const COULD_BE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$|[.,].*[.,]/;

/** What follows a whole number in `5, 9` or `1 250`, where a keyboard may have put the space. */
const COULD_GO_ON = /^( ?[.,] ?\d| \d{3}\b)/;

type Split =
  | { value: number; note: string | null; refusal?: undefined }
  | { refusal: RefusalCode; value?: undefined; note?: undefined };

/** The number that starts a text, and the note that follows it. The unit may stand between them. */
export function splitReading(typed: string, unit = ''): Split {
  const text = tidyText(typed);
  const [number = '', sign, digits] = LEADING_NUMBER.exec(text) ?? [];
  if (!digits) return { refusal: text ? 'reading_not_number' : 'reading_required' };
  const goesOn = /^\d+$/.test(digits) && COULD_GO_ON.test(text.slice(number.length));
  if (COULD_BE_THOUSANDS.test(digits) || goesOn) return { refusal: 'reading_ambiguous' };
  const size = Number(digits.replace(',', '.'));
  if (size > LIMITS.reading) return { refusal: 'reading_too_large' };

  const rest = text.slice(number.length).trim();
  const [firstWord = ''] = rest.split(/[\s,;.]/);
  const words = foldCase(firstWord) === foldCase(unit) ? rest.slice(firstWord.length) : rest;
  const isNegative = sign && sign !== '+' && size > 0;
  return { value: isNegative ? -size : size, note: words.replace(/^[\s,;.]+/, '') || null };
}

/** The same for a field that holds the number alone. */
export function parseReading(typed: string, unit = ''): Split {
  const split = splitReading(typed, unit);
  return split.note ? { refusal: 'reading_not_number' } : split;
}

export function isOutOfRange(reading: Reading | null, value: number | null): boolean {
  if (!reading || value === null) return false;
  return value < (reading.min ?? value) || value > (reading.max ?? value);
}
