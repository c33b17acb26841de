// Direction marks and zero-width spaces. Joiners and variation selectors stay: emoji are made of them.
const STRAY_MARKS = /[\p{Bidi_Control}\u200b\u2060\ufeff]/gu;
// The last is the blank Braille cell, which people paste to fill a required field.
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;
const LINE_BREAK = /[\t-\r\u0085\u2028\u2029]/;

/** Text as it is stored, however it was typed or pasted. With nothing visible, it is empty. */
export function tidyText(text: string): string {
  return VISIBLE.test(text) ? text.replace(STRAY_MARKS, '').normalize('NFC').trim() : '';
}

/** The lines of a text that have something on them, each tidied. */
export function tidyLines(text: string): string[] {
  return text.split(LINE_BREAK).map(tidyText).filter(Boolean);
}

/** A title or a name, kept to one line. */
export function tidyLine(text: string): string {
  return tidyLines(text).join(' ');
}
