import type { Schedule } from '@tikir/core/contract/schedule';
import { shiftPlanCard } from '@tikir/core/schedule/shiftPlanCard';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../contexts/device';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { showFailure, showNotice } from '../../services/notices';
import { useCopyLastWeekMutation, useLazyScheduleQuery } from '../../store/api/schedule';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';

export function WeekActions({ schedule }: { schedule: Schedule }): ReactNode {
  const t = useT();
  const { workspace } = useWorkspace();
  const { sharePdf } = useDevice();
  const [copyLastWeek, copying] = useCopyLastWeekMutation();
  const [readSchedule] = useLazyScheduleQuery();
  const [isSharing, setIsSharing] = useState(false);

  const copy = async (): Promise<void> => {
    const { filled } = await copyLastWeek({ week: schedule.from }).unwrap();
    if (filled === 0) showNotice({ text: t('schedule.nothingToCopy'), tone: 'warning' });
    else showNotice({ text: t('schedule.copied', { count: filled }) });
  };

  const share = (): void => {
    setIsSharing(true);
    readSchedule({ week: schedule.from })
      .unwrap()
      .then((fresh) => sharePdf(shiftPlanCard(t, workspace.name, fresh)), showFailure)
      .catch(() => showFailure({ message: t('schedule.couldNotShare') }))
      .finally(() => setIsSharing(false));
  };

  return (
    <Row gap={8} style={styles.buttons}>
      <Button
        fill
        look="soft"
        label={t('schedule.copyLastWeek')}
        busy={copying.isLoading}
        onPress={() => copy().catch(showFailure)}
      />
      <Button fill label={t('schedule.share')} busy={isSharing} onPress={share} />
    </Row>
  );
}

const styles = StyleSheet.create({ buttons: { alignItems: 'stretch' } });
