import type { DayRange } from '@tikir/core/calendar/days';
import { dayRangeSchema } from '@tikir/core/contract/common';
import { QUICK_RANGES, quickRangeOf, quickRanges } from '@tikir/core/reports/quickRanges';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useSchemaForm, type Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { ChoiceChips } from '../fields/ChoiceField';
import { DateTimeField } from '../fields/DateTimeField';
import { FormSheet } from '../frames/FormSheet';

interface Props extends Binding<DayRange> {
  onClose: () => void;
}

/** A quick range takes one tap. Any other is two dates and the button. */
export function RangeSheet({ value, onChange, onClose }: Props): ReactNode {
  const t = useT();
  const { today } = useWorkspace();
  const choose = (range: DayRange): void => {
    onClose();
    onChange(range);
  };
  const form = useSchemaForm({
    schema: dayRangeSchema,
    initial: value,
    save: async (range) => choose(range),
  });
  return (
    <FormSheet
      form={form}
      title={t('reports.dates')}
      submitLabel={t('reports.show')}
      onClose={onClose}
    >
      <ChoiceChips
        label={t('reports.dates')}
        options={QUICK_RANGES.map((name) => ({ value: name, label: t(`reports.${name}`) }))}
        value={quickRangeOf(form.values, today) ?? null}
        onChange={(name) => choose(quickRanges(today)[name])}
      />
      <DateTimeField mode="date" label={t('reports.from')} {...form.field('from')} />
      <DateTimeField mode="date" label={t('reports.to')} {...form.field('to')} />
    </FormSheet>
  );
}
