import { declineSchema, type Leave } from '@tikir/core/contract/leave';
import { describeLeave } from '@tikir/core/leave/wording';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useDeclineLeaveMutation, useTakeLeaveBackMutation } from '../../services/api/leave';
import { Caption } from '../common/Caption';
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
    schema: declineSchema,
    initial: { reason: '' },
    save: ({ reason }) => decide({ id: leave.id, reason }).unwrap().then(onDecided).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t(isApproved ? 'leave.takeBackTitle' : 'leave.declineTitle')}
      submitLabel={t(isApproved ? 'leave.takeBack' : 'leave.decline')}
      tone="danger"
      onClose={onClose}
    >
      <Caption title={leave.displayName} help={describeLeave(t, leave, today)} />
      <TextField
        label={t('leave.reason')}
        help={t('leave.reasonHelp')}
        multiline
        autoFocus
        {...form.field('reason')}
      />
    </FormSheet>
  );
}
