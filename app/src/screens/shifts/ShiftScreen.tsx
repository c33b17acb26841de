import { useNavigation } from '@react-navigation/native';
import type { Shift } from '@tikir/core/contract/shifts';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Loaded } from '../../components/common/Loaded';
import { Section } from '../../components/common/Section';
import { Screen } from '../../components/frames/Screen';
import { CorrectionCard } from '../../components/shifts/CorrectionCard';
import { ShiftTimesCard } from '../../components/shifts/ShiftTimesCard';
import { Totals } from '../../components/shifts/Totals';
import { VoidSheet } from '../../components/shifts/VoidSheet';
import { useWorkspace } from '../../contexts/workspace';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useT } from '../../hooks/useStore';
import { showFailure } from '../../services/notices';
import { useConfirmShiftMutation, useShiftQuery } from '../../store/api/shifts';

function ManagerActions({ shift }: { shift: Shift }): ReactNode {
  const { id, needsReview, clockOut, endUnknown } = shift;
  const t = useT();
  const navigation = useNavigation();
  const closeSaved = useCloseSaved();
  const [confirmShift, { isLoading }] = useConfirmShiftMutation();
  const [isVoiding, setIsVoiding] = useState(false);
  const canConfirm = needsReview && clockOut !== null && !endUnknown;
  return (
    <>
      {canConfirm && (
        <Button
          label={t('shifts.confirm')}
          icon={Check}
          busy={isLoading}
          onPress={() => confirmShift(id).unwrap().then(closeSaved, showFailure)}
        />
      )}
      <Button
        label={t('shifts.correct')}
        icon={Pencil}
        look={canConfirm ? 'soft' : 'filled'}
        onPress={() => navigation.navigate('CorrectShift', { id })}
      />
      <Button
        label={t('shifts.void')}
        look="plain"
        tone="danger"
        onPress={() => setIsVoiding(true)}
      />
      {isVoiding && <VoidSheet id={id} onClose={() => setIsVoiding(false)} />}
    </>
  );
}

export function ShiftScreen({ id }: { id: string }): ReactNode {
  const t = useT();
  const { isManager } = useWorkspace();
  return (
    <Loaded query={useShiftQuery(id)}>
      {(shift) => (
        <Screen footer={isManager && !shift.voided && <ManagerActions shift={shift} />}>
          <ShiftTimesCard shift={shift} />
          {shift.clockOut !== null && !shift.voided && <Totals of={shift} />}
          {shift.endUnknown && <Banner tone="warning" text={t('shifts.endUnknown')} />}
          {shift.overlapsOtherBranch && !shift.voided && (
            <Banner tone="warning" text={t('shifts.overlapsOtherBranch')} />
          )}
          {shift.needsReview && <Banner tone="warning" text={t('shifts.leftOut')} />}
          {shift.corrections.length > 0 && <Section title={t('shifts.changes')} />}
          {shift.corrections.map((correction, index) => (
            <CorrectionCard
              key={index}
              correction={correction}
              calendar={shift}
              isVoiding={shift.voided && index === shift.corrections.length - 1}
            />
          ))}
        </Screen>
      )}
    </Loaded>
  );
}
