import { useNavigation } from '@react-navigation/native';
import { addMinutes } from '@tikir/core/calendar/instants';
import { ringsAt } from '@tikir/core/calendar/ringsAt';
import type { Instance } from '@tikir/core/contract/instances';
import { hasClockedOut } from '@tikir/core/instances/duty';
import { isAnswered } from '@tikir/core/instances/outcome';
import { countsToday } from '@tikir/core/instances/standing';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useMoment } from '../../hooks/useMoment';
import { useOwnLines } from '../../hooks/useOwnLines';
import { useOwnShift } from '../../hooks/useOwnShift';
import { useAppSelector, useT } from '../../hooks/useStore';
import { selectAgenda } from '../../store/state/selectors';
import { LinkCard } from '../common/LinkCard';

/** How long after a shift it is still worth saying, and how near its end a chosen person's task still belongs to it. */
const AROUND_THE_END_MIN = 60;

/** Just after End: whichever of that shift's tasks are open. */
export function LeftFromShift(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { workspace, now, today } = useMoment();
  const lines = useOwnLines().currentData ?? [];
  const agenda = useAppSelector(selectAgenda);
  const { shift } = useOwnShift();
  const until = shift?.clockOut && addMinutes(shift.clockOut, AROUND_THE_END_MIN);
  if (!agenda || !until || until < now) return null;

  const isOfTheShift = ({ followsShift, reminderTime, dueDate }: Instance): boolean => {
    // A shift that ends after midnight finds the new day's tasks on the list.
    if (!reminderTime) return dueDate <= shift.date;
    const at = ringsAt(workspace, today, reminderTime);
    const leftBeforeIt = hasClockedOut(workspace, { ...agenda, shifts: [shift] }, at, until);
    return at <= until || (followsShift && leftBeforeIt);
  };
  const open = lines
    .filter(({ standing }) => countsToday(standing))
    .map(({ instance }) => instance)
    .filter((instance) => instance.onDuty && !isAnswered(instance) && isOfTheShift(instance));
  if (open.length === 0) return null;

  return (
    <LinkCard
      icon={CircleAlert}
      tone="warning"
      title={t('instances.stillOpenFromShift', { count: open.length })}
      help={open.map(({ title }) => title).join(', ')}
      lines={3}
      onPress={() => navigation.navigate('Reminder', { ids: open.map(({ id }) => id).join() })}
    />
  );
}
