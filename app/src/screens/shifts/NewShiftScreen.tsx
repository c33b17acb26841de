import type { Member } from '@tikir/core/contract/members';
import { newShiftEntrySchema, type ShiftEntry } from '@tikir/core/shifts/entries';
import type { ReactNode } from 'react';
import { Loaded } from '../../components/common/Loaded';
import { PickerField } from '../../components/fields/PickerField';
import { FormScreen } from '../../components/frames/FormScreen';
import { ShiftFields } from '../../components/shifts/ShiftFields';
import { useWorkspace } from '../../contexts/workspace';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useMembersQuery } from '../../store/api/members';
import { useAddShiftMutation } from '../../store/api/shifts';

function NewShiftForm({ members, memberId }: { members: Member[]; memberId: string }): ReactNode {
  const t = useT();
  const { workspace, today } = useWorkspace();
  const closeSaved = useCloseSaved();
  const [addShift] = useAddShiftMutation();
  const blank = { date: today, time: '' };
  const entry: ShiftEntry = { clockIn: blank, clockOut: blank, breaks: [], reason: '' };
  const form = useSchemaForm({
    schema: newShiftEntrySchema(workspace),
    initial: { ...entry, memberId },
    save: (shift, { actionId }) =>
      addShift({ ...shift, actionId })
        .unwrap()
        .then(closeSaved),
  });
  const options = members.map(({ id, displayName }) => ({ value: id, label: displayName }));
  return (
    <FormScreen form={form}>
      <PickerField label={t('common.person')} options={options} {...form.field('memberId')} />
      <ShiftFields form={form} />
    </FormScreen>
  );
}

export function NewShiftScreen({ memberId = '' }: { memberId?: string }): ReactNode {
  return (
    <Loaded query={useMembersQuery()}>
      {({ items }) => <NewShiftForm members={items} memberId={memberId} />}
    </Loaded>
  );
}
