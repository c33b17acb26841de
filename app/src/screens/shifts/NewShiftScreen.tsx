import type { Member } from '@tikir/core/contract/members';
import { likelyEndDay, newShiftEntrySchema, type ShiftEntry } from '@tikir/core/shifts/entries';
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

/** What the form opens with, such as the hours of a day on which nobody pressed Start. */
export type KnownShift = Partial<Record<'memberId' | 'date' | 'start' | 'end', string>>;

function NewShiftForm({ members, known }: { members: Member[]; known: KnownShift }): ReactNode {
  const t = useT();
  const { workspace, today } = useWorkspace();
  const closeSaved = useCloseSaved();
  const [addShift] = useAddShiftMutation();
  const { memberId = '', date = today, start = '', end = '' } = known;
  const clockIn = { date, time: start };
  const clockOut = { date: likelyEndDay(workspace, clockIn, { date, time: end }), time: end };
  const entry: ShiftEntry = { clockIn, clockOut, breaks: [], reason: '' };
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
      <ShiftFields form={form} calendar={workspace} />
    </FormScreen>
  );
}

export function NewShiftScreen(known: KnownShift): ReactNode {
  return (
    <Loaded query={useMembersQuery()}>
      {({ items }) => <NewShiftForm members={items} known={known} />}
    </Loaded>
  );
}
