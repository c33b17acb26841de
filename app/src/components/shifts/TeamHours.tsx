import { useNavigation } from '@react-navigation/native';
import { matchesSearch } from '@tikir/core/text/letters';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useDayRange } from '../../hooks/useDayRange';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useT } from '../../hooks/useStore';
import { useTimeReportQuery } from '../../store/api/reports';
import { EmptyState } from '../common/EmptyState';
import { NoMatches } from '../common/NoMatches';
import { Waiting } from '../common/Waiting';
import { MOST_WITHOUT_SEARCH, SearchBox } from '../fields/SearchBox';
import { ListScreen } from '../frames/ListScreen';
import { ClockCard } from './ClockCard';
import { PersonHoursCard } from './PersonHoursCard';
import { RangeRow } from './RangeRow';
import { ReviewLink } from './ReviewLink';

/** A manager's Time tab: their own clock, what needs review, and everyone's hours. */
export function TeamHours(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [range, setRange] = useDayRange();
  const query = useTimeReportQuery(range);
  useRefetchOnReturn(query.refetch);

  const people = query.currentData?.people ?? [];
  const header = (
    <>
      <ClockCard />
      <ReviewLink />
      <RangeRow value={range} onChange={setRange} />
      {(people.length > MOST_WITHOUT_SEARCH || search !== '') && (
        <SearchBox label={t('members.search')} value={search} onChange={setSearch} />
      )}
    </>
  );
  const nobody = search ? (
    <NoMatches />
  ) : (
    <EmptyState icon={Clock} title={t('shifts.noShifts')} help={t('shifts.noShiftsHelp')} />
  );
  return (
    <ListScreen
      items={people.filter(({ displayName }) => matchesSearch(displayName, search))}
      keyOf={({ memberId }) => memberId}
      render={(person) => <PersonHoursCard person={person} range={range} />}
      header={header}
      empty={query.currentData ? nobody : <Waiting query={query} />}
      add={{ label: t('shifts.add'), onPress: () => navigation.navigate('NewShift') }}
    />
  );
}
