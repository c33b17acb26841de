import { unique } from '../collections';
import { tidyLines } from '../text/tidy';

/** A bullet, a box or a number, such as a list brings along when it is pasted. */
const MARKER =
  /^(?:[•◦▪‣●○☐☑✓✔✅]\ufe0f?|[-–—*+·](?!\d)|\[[ xX]?\]|\(?\d{1,3}[.)](?!\d)|\d{1,3} ?[-–](?= |\p{L}))\s*/u;

/** The task titles in a typed or pasted list, one on each line. A repeated line counts once. */
export function titlesIn(text: string): string[] {
  const titles = tidyLines(text)
    .map((line) => line.replace(MARKER, '').replace(/^\[[ xX]?\]\s*/, ''))
    .filter((title) => /[\p{L}\p{N}\p{Extended_Pictographic}]/u.test(title));
  return unique(titles);
}
