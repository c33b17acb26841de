import type { Day } from '@tikir/core/calendar/days';
import type { Schedule } from '@tikir/core/contract/schedule';
import { matchesSearch } from '@tikir/core/text/letters';
import { useState, type ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import type { Loadable } from '../../hooks/loadable';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useT } from '../../hooks/useStore';
import { GUTTER } from '../../theme/themes';
import { Column } from '../common/Layout';
import { NoMatches } from '../common/NoMatches';
import { Text } from '../common/Text';
import { Waiting } from '../common/Waiting';
import { MOST_WITHOUT_SEARCH, SearchBox } from '../fields/SearchBox';
import { Frame } from '../frames/Frame';
import { CellSheet, type ChosenCell } from './CellSheet';
import { DayHeadings } from './DayHeadings';
import { DayOffDialog } from './DayOffDialog';
import { PersonRow } from './PersonRow';
import { WeekActions } from './WeekActions';

interface Props {
  week: Day;
  query: Loadable<Schedule>;
  header: ReactNode;
}

/** The manager's grid of people by days. The days stay in view while the people scroll. */
export function TeamWeek({ week, query, header }: Props): ReactNode {
  const t = useT();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<ChosenCell | null>(null);
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const schedule = query.currentData;
  const people = schedule?.people ?? [];
  const found = people.filter(({ displayName }) => matchesSearch(displayName, search));

  return (
    <Frame footer={schedule && <WeekActions schedule={schedule} />}>
      <SectionList
        sections={found.length > 0 ? [{ data: found }] : []}
        keyExtractor={({ memberId }) => memberId}
        renderItem={({ item }) => <PersonRow person={item} onChoose={setChosen} />}
        renderSectionHeader={() => <DayHeadings week={week} onChoose={setChosenDay} />}
        stickySectionHeadersEnabled
        ListHeaderComponent={
          <Column style={styles.header}>
            {header}
            {people.length > MOST_WITHOUT_SEARCH || search !== '' ? (
              <SearchBox label={t('members.search')} value={search} onChange={setSearch} />
            ) : (
              <Text variant="quiet" centred>
                {t('schedule.howTo')}
              </Text>
            )}
          </Column>
        }
        ListEmptyComponent={schedule ? <NoMatches /> : <Waiting query={query} />}
        contentContainerStyle={styles.content}
        refreshControl={usePullToRefresh()}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        windowSize={7}
        tabIndex={0}
      />
      {chosen && <CellSheet {...chosen} onClose={() => setChosen(null)} />}
      {chosenDay && <DayOffDialog date={chosenDay} onClose={() => setChosenDay(null)} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 12 },
  content: { paddingBottom: 24 },
});
