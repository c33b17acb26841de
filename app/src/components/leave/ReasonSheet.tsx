import { addDays, laterDay } from '@tikir/core/calendar/days';
import { declineSchema, takeBackSchema, type Leave } from '@tikir/core/contract/leave';
import { describeLeave } from '@tikir/core/leave/wording';
import { formatDays } from '@tikir/core/text/formatDays';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useDeclineLeaveMutation, useTakeLeaveBackMutation } from '../../store/api/leave';
import { Caption } from '../common/Caption';
import { DateTimeField } from '../fields/DateTimeField';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../frames/FormSheet';

interface Props {
  leave: Leave;
  onDecided: (decided: Leave) => void;
  onClose: () => void;
}

/** Asks why, and then declines a pending request or takes an approved one back. */
export function ReasonSheet({ leave, onDecided, onClose }: Props): ReactNode {
  const t = useT();
  const { today } = useWorkspace();
  const [decline] = useDeclineLeaveMutation();
  const [takeBack] = useTakeLeaveBackMutation();
  const isApproved = leave.state === 'approved';
  const decide = isApproved ? takeBack : decline;
  const form = useSchemaForm({
    schema: isApproved ? takeBackSchema : declineSchema,
    // Leave that is over has no day left to give back, so the manager must choose one.
    initial: { reason: '', from: leave.to < today ? '' : laterDay(leave.from, today) },
    save: (answer) =>
      decide({ id: leave.id, ...answer })
        .unwrap()
        .then(onDecided)
        .then(onClose),
  });
  const { from } = form.values;
  const outcome =
    from > leave.from
      ? t('leave.staysLeave', {
          days: formatDays(t, { from: leave.from, to: addDays(from, -1) }, today),
        })
      : t('leave.allCancelled');
  return (
    <FormSheet
      form={form}
      title={t(isApproved ? 'leave.takeBackTitle' : 'leave.declineTitle')}
      submitLabel={t(isApproved ? 'leave.takeBack' : 'leave.decline')}
      tone="danger"
      onClose={onClose}
    >
      <Caption title={leave.displayName} help={describeLeave(t, leave, today)} />
      {isApproved && (
        <DateTimeField
          mode="date"
          label={t('leave.takeBackFrom')}
          help={from && from <= leave.to ? outcome : undefined}
          {...form.field('from')}
        />
      )}
      <TextField
        label={t('leave.reason')}
        help={t('leave.reasonHelp')}
        multiline
        autoFocus={!isApproved}
        {...form.field('reason')}
      />
    </FormSheet>
  );
}
