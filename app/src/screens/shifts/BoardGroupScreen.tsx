import { BOARD_STATUSES, type BoardStatus } from '@tikir/core/contract/board';
import { matchesSearch } from '@tikir/core/text/letters';
import { useState, type ReactNode } from 'react';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Gone } from '../../components/common/Gone';
import { NoMatches } from '../../components/common/NoMatches';
import { Text } from '../../components/common/Text';
import { Waiting } from '../../components/common/Waiting';
import { SearchBox } from '../../components/fields/SearchBox';
import { ListScreen } from '../../components/frames/ListScreen';
import { BoardRow } from '../../components/shifts/BoardRow';
import { STATUS_LOOKS } from '../../components/shifts/statusLooks';
import { useLive } from '../../hooks/useLive';
import { useT } from '../../hooks/useStore';
import { useBoardQuery } from '../../store/api/shifts';

/** Everyone in a group that is too long for Home. */
export function BoardGroupScreen({ status }: { status: BoardStatus }): ReactNode {
  const t = useT();
  const query = useBoardQuery(undefined, useLive());
  const [search, setSearch] = useState('');
  if (!BOARD_STATUSES.includes(status)) return <Gone />;
  if (!query.currentData) return <Waiting query={query} />;

  const entries = query.currentData.items.filter((entry) => entry.status === status);
  const header = (
    <>
      <Text variant="section">{`${t(`shifts.${status}`)} (${entries.length})`}</Text>
      {entries.length > 0 && (
        <SearchBox label={t('members.search')} value={search} onChange={setSearch} />
      )}
    </>
  );
  return (
    <ListScreen
      items={entries.filter(({ displayName }) => matchesSearch(displayName, search))}
      keyOf={({ memberId }) => memberId}
      render={(entry) => (
        <Card tone={STATUS_LOOKS[status].tone}>
          <BoardRow entry={entry} />
        </Card>
      )}
      header={header}
      empty={
        entries.length > 0 ? (
          <NoMatches />
        ) : (
          <EmptyState {...STATUS_LOOKS[status]} title={t('shifts.groupEmpty')} />
        )
      }
    />
  );
}
