import { newLeaveSchema, type LeaveType } from '@tikir/core/contract/leave';
import type { Member } from '@tikir/core/contract/members';
import { chosenPersonSchema } from '@tikir/core/shifts/entries';
import type { ReactNode } from 'react';
import { Loaded } from '../../components/common/Loaded';
import { PickerField } from '../../components/fields/PickerField';
import { FormScreen } from '../../components/frames/FormScreen';
import { LeaveFields } from '../../components/leave/LeaveFields';
import { useWorkspace } from '../../contexts/workspace';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useRequestLeaveMutation } from '../../store/api/leave';
import { useMembersQuery } from '../../store/api/members';

const recordSchema = newLeaveSchema.safeExtend({ memberId: chosenPersonSchema });

function RecordLeaveForm({ members }: { members: Member[] }): ReactNode {
  const t = useT();
  const { today } = useWorkspace();
  const closeSaved = useCloseSaved('leave.recorded');
  const [recordLeave] = useRequestLeaveMutation();
  const form = useSchemaForm({
    schema: recordSchema,
    initial: { memberId: '', type: 'sick' as LeaveType, from: today, to: today, note: '' },
    save: (leave, { actionId }) =>
      recordLeave({ ...leave, actionId })
        .unwrap()
        .then(closeSaved),
  });

  return (
    <FormScreen form={form}>
      <PickerField
        label={t('common.person')}
        help={t('leave.recordHelp')}
        options={members.map(({ id, displayName }) => ({ value: id, label: displayName }))}
        {...form.field('memberId')}
      />
      <LeaveFields form={form} noteHelp={t('leave.recordNoteHelp')} />
    </FormScreen>
  );
}

/** For someone who phones in sick, or asks face to face. */
export function RecordLeaveScreen(): ReactNode {
  return (
    <Loaded query={useMembersQuery()}>
      {({ items }) => <RecordLeaveForm members={items.filter(({ active }) => active)} />}
    </Loaded>
  );
}
