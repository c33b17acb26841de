import type { NamedShift } from '@tikir/core/contract/shifts';
import { correctionEntrySchema, entryOf } from '@tikir/core/shifts/entries';
import { useState, type ReactNode } from 'react';
import { Avatar } from '../../components/common/Avatar';
import { Caption } from '../../components/common/Caption';
import { Loaded } from '../../components/common/Loaded';
import { FormScreen } from '../../components/frames/FormScreen';
import { ShiftFields } from '../../components/shifts/ShiftFields';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useCorrectShiftMutation, useShiftQuery } from '../../store/api/shifts';

function CorrectionForm({ shift }: { shift: NamedShift }): ReactNode {
  const closeSaved = useCloseSaved();
  const [correctShift] = useCorrectShiftMutation();
  // Edits are found by comparing with the shift as it was opened, not as a later refresh has it.
  const [opened] = useState(shift);
  const form = useSchemaForm({
    schema: correctionEntrySchema(opened),
    initial: entryOf(opened),
    save: (changes) =>
      correctShift({ id: shift.id, ...changes })
        .unwrap()
        .then(closeSaved),
  });
  return (
    <FormScreen form={form}>
      <Caption picture={<Avatar name={shift.displayName} />} title={shift.displayName} />
      <ShiftFields form={form} calendar={shift} />
    </FormScreen>
  );
}

export function CorrectShiftScreen({ id }: { id: string }): ReactNode {
  return <Loaded query={useShiftQuery(id)}>{(shift) => <CorrectionForm shift={shift} />}</Loaded>;
}
