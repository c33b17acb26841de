import { newLeaveSchema, type LeaveType } from '@tikir/core/contract/leave';
import type { ReactNode } from 'react';
import { FormScreen } from '../../components/frames/FormScreen';
import { LeaveFields } from '../../components/leave/LeaveFields';
import { useWorkspace } from '../../contexts/workspace';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useRequestLeaveMutation } from '../../store/api/leave';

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

  return (
    <FormScreen form={form} submitLabel={t('leave.send')}>
      <LeaveFields form={form} noteHelp={t('leave.noteHelp')} />
    </FormScreen>
  );
}
