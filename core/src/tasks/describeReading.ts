import type { Instance } from '../contract/instances';
import type { Reading } from '../contract/tasks';
import type { Translate } from '../text/translate';
import { isOutOfRange } from './readings';

/** With the reader's decimal sign, and no thousands sign, so that it can be typed back as it is. */
export function formatNumber(t: Translate, value: number): string {
  return String(value).replace('.', t('notes.decimalSign'));
}

/** "3.5 °C" */
export function formatReading(t: Translate, value: number, reading: Reading | null): string {
  return [formatNumber(t, value), reading?.unit].filter(Boolean).join(' ');
}

/** "0 to 5", "at least 63" or "at most 5". Null when any value will do. */
export function describeRange(t: Translate, reading: Reading): string | null {
  const [min, max] = [reading.min, reading.max].map((end) =>
    typeof end === 'number' ? formatNumber(t, end) : null,
  );
  if (min && max) return t('notes.between', { min, max });
  if (min) return t('notes.atLeast', { min });
  return max ? t('notes.atMost', { max }) : null;
}

/** An answer's words: `14 °C (0 to 5) “Door was open”`. The range shows only when it was broken. */
export function describeAnswer(
  t: Translate,
  { note, value, reading }: Pick<Instance, 'note' | 'value' | 'reading'>,
): string {
  const parts = [
    value !== null && formatReading(t, value, reading),
    reading && isOutOfRange(reading, value) && `(${describeRange(t, reading)})`,
    note && `“${note}”`,
  ];
  return parts.filter(Boolean).join(' ');
}
