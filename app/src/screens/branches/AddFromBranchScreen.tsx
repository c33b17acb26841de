import type { BranchPerson } from '@tikir/core/contract/branches';
import { matchesSearch } from '@tikir/core/text/letters';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement, type ReactNode } from 'react';
import { AddFromBranchSheet } from '../../components/branches/AddFromBranchSheet';
import { BranchPersonCard } from '../../components/branches/BranchPersonCard';
import { EmptyState } from '../../components/common/EmptyState';
import { NoMatches } from '../../components/common/NoMatches';
import { Waiting } from '../../components/common/Waiting';
import { SearchBox } from '../../components/fields/SearchBox';
import { ListScreen } from '../../components/frames/ListScreen';
import { useT } from '../../hooks/useStore';
import { useBranchPeopleQuery } from '../../store/api/branches';

export function AddFromBranchScreen(): ReactNode {
  const t = useT();
  const query = useBranchPeopleQuery();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<BranchPerson | null>(null);

  const people = query.currentData?.items ?? [];
  const found = people.filter(({ displayName, username, workspaceName }) =>
    matchesSearch([displayName, username, workspaceName].join(' '), search),
  );
  const header = people.length > 0 && (
    <SearchBox label={t('branches.search')} value={search} onChange={setSearch} />
  );
  const whyEmpty = (): ReactElement => {
    if (!query.currentData) return <Waiting query={query} />;
    if (people.length > 0) return <NoMatches />;
    return (
      <EmptyState
        icon={Users}
        title={t('branches.nobodyToAdd')}
        help={t('branches.nobodyToAddHelp')}
      />
    );
  };
  return (
    <>
      <ListScreen
        items={found.sort((a, b) => Number(a.passwordIsTemporary) - Number(b.passwordIsTemporary))}
        keyOf={({ memberId }) => memberId}
        render={(person) => <BranchPersonCard person={person} onChoose={setChosen} />}
        header={header}
        empty={whyEmpty()}
      />
      {chosen && <AddFromBranchSheet person={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
