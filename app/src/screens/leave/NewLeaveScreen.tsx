import type { Day } from '@tikir/core/calendar/days';
import { dayRangeSchema } from '@tikir/core/contract/common';
import { LEAVE_TYPES, newLeaveSchema, type LeaveType } from '@tikir/core/contract/leave';
import { describeLength } from '@tikir/core/leave/wording';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/frames/FormScreen';
import { useWorkspace } from '../../contexts/workspace';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useRequestLeaveMutation } from '../../services/api/leave';

export function NewLeaveScreen(): ReactNode {
  const t = useT();
  const { today } = useWorkspace();
  const closeSaved = useCloseSaved('leave.sent');
  const [requestLeave] = useRequestLeaveMutation();
  const form = useSchemaForm({
    schema: newLeaveSchema,
    initial: { type: 'annual' as LeaveType, from: today, to: today, note: '' },
    save: (leave, { actionId }) =>
      requestLeave({ ...leave, actionId })
        .unwrap()
        .then(closeSaved),
  });
  const from = form.field('from');
  const to = form.field('to');
  const range = dayRangeSchema.safeParse(form.values).data;

  const startOn = (day: Day): void => {
    from.onChange(day);
    if (day > to.value) to.onChange(day);
  };

  return (
    <FormScreen form={form} submitLabel={t('leave.send')}>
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
      <TextField
        label={t('leave.note')}
        help={t('leave.noteHelp')}
        multiline
        {...form.field('note')}
      />
    </FormScreen>
  );
}
