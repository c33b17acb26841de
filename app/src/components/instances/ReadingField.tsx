import type { Reading } from '@tikir/core/contract/tasks';
import { describeRange, formatNumber, formatReading } from '@tikir/core/tasks/describeReading';
import { isOutOfRange, parseReading } from '@tikir/core/tasks/readings';
import type { Translate } from '@tikir/core/text/translate';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '../../contexts/workspace';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { Banner } from '../common/Banner';
import { Field } from '../fields/Field';
import { NumberBox } from '../fields/NumberBox';

interface Props extends Binding<string> {
  reading: Reading;
  /** False when a saved reading is being changed. */
  isFirst: boolean;
}

function describeExcess(t: Translate, reading: Reading, value: number): string {
  const isAbove = value > (reading.max ?? value);
  const limit = formatNumber(t, (isAbove ? reading.max : reading.min) ?? value);
  return t(isAbove ? 'notes.above' : 'notes.below', {
    value: formatReading(t, value, reading),
    limit,
  });
}

/** The number that a task asks for. Out of range, it says so before Done. */
export function ReadingField({ reading, isFirst, ...binding }: Props): ReactNode {
  const t = useT();
  const { isManager } = useWorkspace();
  const label = t('notes.reading', { unit: reading.unit });
  const range = describeRange(t, reading);
  const { value = null } = parseReading(binding.value, reading.unit);
  const whoIsTold = isManager || !isFirst ? '' : t('notes.managerIsTold');
  const warning =
    value !== null && isOutOfRange(reading, value)
      ? `${describeExcess(t, reading, value)} ${whoIsTold}`.trim()
      : null;

  return (
    <Field
      label={label}
      help={range && !warning ? t('notes.shouldBe', { range }) : undefined}
      error={binding.error}
    >
      <NumberBox label={label} autoFocus={isFirst} style={styles.number} {...binding} />
      <Banner tone="warning" icon={TriangleAlert} text={warning} />
    </Field>
  );
}

const styles = StyleSheet.create({
  number: { fontSize: 28, fontWeight: '700', paddingVertical: 10 },
});
