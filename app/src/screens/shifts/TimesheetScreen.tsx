import { useNavigation } from '@react-navigation/native';
import type { DayRange } from '@tikir/core/calendar/days';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/common/Avatar';
import { Caption } from '../../components/common/Caption';
import { WithMember } from '../../components/members/WithMember';
import { TimesheetPage } from '../../components/shifts/TimesheetPage';
import { useT } from '../../hooks/useStore';

export function TimesheetScreen({
  memberId,
  from,
  to,
}: Partial<DayRange> & { memberId: string }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const addShift = (): void => navigation.navigate('NewShift', { memberId });
  return (
    <WithMember id={memberId}>
      {({ displayName }) => (
        <TimesheetPage
          memberId={memberId}
          from={from}
          to={to}
          add={{ label: t('shifts.add'), onPress: addShift }}
        >
          <Caption picture={<Avatar name={displayName} />} title={displayName} />
        </TimesheetPage>
      )}
    </WithMember>
  );
}
