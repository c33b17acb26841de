import type { Day, DayRange } from '@tikir/core/calendar/days';
import { dayRangeSchema } from '@tikir/core/contract/common';
import { LEAVE_TYPES, type LeaveType } from '@tikir/core/contract/leave';
import { describeLength } from '@tikir/core/leave/wording';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useAppSelector, useT } from '../../hooks/useStore';
import { selectMemberships } from '../../store/state/selectors';
import { Banner } from '../common/Banner';
import { ChoiceField } from '../fields/ChoiceField';
import { DateTimeField } from '../fields/DateTimeField';
import { TextField } from '../fields/TextField';

type LeaveValues = DayRange & { type: LeaveType; note: string };

interface Props {
  form: Pick<SchemaForm<LeaveValues>, 'field' | 'values'>;
  noteHelp: string;
}

export function LeaveFields({ form, noteHelp }: Props): ReactNode {
  const t = useT();
  const { workspace } = useWorkspace();
  const hasBranches = useAppSelector(selectMemberships).some(
    (other) => other.workspace.id !== workspace.id && !other.workspace.forClients,
  );
  const from = form.field('from');
  const to = form.field('to');
  const range = dayRangeSchema.safeParse(form.values).data;
  const startOn = (day: Day): void => {
    from.onChange(day);
    if (day > to.value) to.onChange(day);
  };

  return (
    <>
      {hasBranches && (
        <Banner tone="neutral" text={t('leave.onlyHere', { workspace: workspace.name })} />
      )}
      <ChoiceField
        label={t('leave.type')}
        options={LEAVE_TYPES.map((value) => ({ value, label: t(`leave.${value}`) }))}
        {...form.field('type')}
      />
      <DateTimeField mode="date" label={t('leave.from')} {...from} onChange={startOn} />
      <DateTimeField
        mode="date"
        label={t('leave.to')}
        help={range && describeLength(t, range)}
        {...to}
      />
      <TextField label={t('leave.note')} help={noteHelp} multiline {...form.field('note')} />
    </>
  );
}
