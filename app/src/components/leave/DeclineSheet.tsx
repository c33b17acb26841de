import { declineSchema, type Leave } from '@tikir/core/contract/leave';
import { describeLeave } from '@tikir/core/leave/wording';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useDeclineLeaveMutation } from '../../services/api/leave';
import { Caption } from '../common/Caption';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../frames/FormSheet';

interface Props {
  leave: Leave;
  onDeclined: (declined: Leave) => void;
  onClose: () => void;
}

export function DeclineSheet({ leave, onDeclined, onClose }: Props): ReactNode {
  const t = useT();
  const { today } = useWorkspace();
  const [decline] = useDeclineLeaveMutation();
  const form = useSchemaForm({
    schema: declineSchema,
    initial: { reason: '' },
    save: ({ reason }) => decline({ id: leave.id, reason }).unwrap().then(onDeclined).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('leave.declineTitle')}
      submitLabel={t('leave.decline')}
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
