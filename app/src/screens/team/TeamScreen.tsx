import { useNavigation } from '@react-navigation/native';
import { matchesSearch } from '@tikir/core/text/letters';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { NoMatches } from '../../components/common/NoMatches';
import { Waiting } from '../../components/common/Waiting';
import { SearchBox } from '../../components/fields/SearchBox';
import { ListScreen } from '../../components/frames/ListScreen';
import { MemberCaption } from '../../components/team/MemberCaption';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useT } from '../../hooks/useStore';
import { useMembersQuery } from '../../store/api/members';

export function TeamScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const query = useMembersQuery();
  const [search, setSearch] = useState('');
  useRefetchOnReturn(query.refetch);

  const members = query.currentData?.items ?? [];
  const found = members.filter(({ displayName, username }) =>
    matchesSearch(`${displayName} ${username ?? ''}`, search),
  );
  const header =
    members.length === 1 ? (
      <EmptyState icon={Users} title={t('team.alone')} help={t('team.aloneHelp')} />
    ) : (
      <SearchBox label={t('team.search')} value={search} onChange={setSearch} />
    );
  return (
    <ListScreen
      items={found.sort((a, b) => Number(b.active) - Number(a.active))}
      keyOf={({ id }) => id}
      render={(member) => (
        <Card onPress={() => navigation.navigate('Person', { id: member.id })}>
          <MemberCaption member={member} />
        </Card>
      )}
      header={header}
      empty={query.currentData ? <NoMatches /> : <Waiting query={query} />}
      add={{ label: t('team.add'), onPress: () => navigation.navigate('NewPerson') }}
    />
  );
}
