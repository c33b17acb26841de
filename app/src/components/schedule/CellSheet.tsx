import { newSlotSchema, type Cell, type PersonWeek } from '@tikir/core/contract/schedule';
import { runsOvernight, type Hours } from '@tikir/core/schedule/describeCell';
import { formatDayWithWeekday } from '@tikir/core/text/format';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useClearCellMutation, useFillCellMutation } from '../../store/api/schedule';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { ChoiceField } from '../fields/ChoiceField';
import { DateTimeField } from '../fields/DateTimeField';
import { FormSheet } from '../frames/FormSheet';

export interface ChosenCell {
  person: PersonWeek;
  cell: Cell;
}

const NINE_TO_FIVE: Hours = { start: '09:00', end: '17:00' };

// The form keeps its times while "Day off" is chosen, in case the manager switches back.
const formSchema = z.preprocess(
  (values: Hours & { dayOff: boolean }) => (values.dayOff ? { dayOff: true } : values),
  newSlotSchema,
);

/** The cell's own hours, or else the person's last before it, so that a week is quick to fill. */
function likelyHours({ person, cell }: ChosenCell): Hours {
  const worked = person.cells.filter((other) => other.kind === 'hours');
  const latest = worked.filter(({ date }) => date <= cell.date).at(-1);
  const { start, end } = latest ?? worked[0] ?? NINE_TO_FIVE;
  return { start, end };
}

export function CellSheet({
  person,
  cell,
  onClose,
}: ChosenCell & { onClose: () => void }): ReactNode {
  const t = useT();
  const [fill] = useFillCellMutation();
  const [clear, clearing] = useClearCellMutation();
  const place = { memberId: person.memberId, date: cell.date };
  const form = useSchemaForm({
    schema: formSchema,
    initial: { dayOff: cell.kind === 'dayOff', ...likelyHours({ person, cell }) },
    save: (slot) =>
      fill({ ...place, ...slot })
        .unwrap()
        .then(onClose),
  });

  const clearCell = async (): Promise<void> => {
    const { error } = await clear(place);
    if (!error) onClose();
  };

  return (
    <FormSheet form={form} title={person.displayName} onClose={onClose}>
      <ChoiceField
        label={formatDayWithWeekday(t, cell.date)}
        options={[
          { value: false, label: t('schedule.working') },
          { value: true, label: t('schedule.dayOff') },
        ]}
        {...form.field('dayOff')}
      />
      {form.values.dayOff ? (
        <Text variant="quiet">{t('schedule.dayOffHelp')}</Text>
      ) : (
        <>
          <DateTimeField mode="time" label={t('schedule.start')} {...form.field('start')} />
          <DateTimeField
            mode="time"
            label={t('schedule.end')}
            help={
              form.values.end && runsOvernight(form.values) ? t('schedule.overnight') : undefined
            }
            {...form.field('end')}
          />
        </>
      )}
      {cell.kind !== 'empty' && (
        <Button
          look="plain"
          tone="danger"
          label={t('schedule.clear')}
          busy={clearing.isLoading}
          onPress={clearCell}
        />
      )}
      <Banner text={clearing.error?.message} />
    </FormSheet>
  );
}
