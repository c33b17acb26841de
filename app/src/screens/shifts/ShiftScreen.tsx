import { useNavigation } from '@react-navigation/native';
import type { Shift } from '@tikir/core/contract/shifts';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Loaded } from '../../components/common/Loaded';
import { Section } from '../../components/common/Section';
import { Screen } from '../../components/frames/Screen';
import { CorrectionCard } from '../../components/shifts/CorrectionCard';
import { ShiftTimesCard } from '../../components/shifts/ShiftTimesCard';
import { Totals } from '../../components/shifts/Totals';
import { useWorkspace } from '../../contexts/workspace';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useT } from '../../hooks/useStore';
import { useConfirmShiftMutation, useShiftQuery } from '../../services/api/shifts';
import { showFailure } from '../../services/notices';

function ManagerActions({ shift: { id, needsReview, clockOut } }: { shift: Shift }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const closeSaved = useCloseSaved();
  const [confirmShift, { isLoading }] = useConfirmShiftMutation();
  const canConfirm = needsReview && clockOut !== null;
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
    </>
  );
}

export function ShiftScreen({ id }: { id: string }): ReactNode {
  const t = useT();
  const { isManager } = useWorkspace();
  return (
    <Loaded query={useShiftQuery(id)}>
      {(shift) => (
        <Screen footer={isManager && <ManagerActions shift={shift} />}>
          <ShiftTimesCard shift={shift} />
          {shift.clockOut !== null && <Totals of={shift} />}
          {shift.needsReview && <Banner tone="warning" text={t('shifts.leftOut')} />}
          {shift.corrected && <Section title={t('shifts.changes')} />}
          {shift.corrections.map((correction, index) => (
            <CorrectionCard key={index} correction={correction} calendar={shift} />
          ))}
        </Screen>
      )}
    </Loaded>
  );
}
