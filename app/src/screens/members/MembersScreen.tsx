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
import { MemberCaption } from '../../components/members/MemberCaption';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useT } from '../../hooks/useStore';
import { useMembersQuery } from '../../store/api/members';

export function MembersScreen(): ReactNode {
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
      <EmptyState icon={Users} title={t('members.alone')} help={t('members.aloneHelp')} />
    ) : (
      <SearchBox label={t('members.search')} value={search} onChange={setSearch} />
    );
  return (
    <ListScreen
      items={found.sort((a, b) => Number(b.active) - Number(a.active))}
      keyOf={({ id }) => id}
      render={(member) => (
        <Card onPress={() => navigation.navigate('Member', { id: member.id })}>
          <MemberCaption member={member} />
        </Card>
      )}
      header={header}
      empty={query.currentData ? <NoMatches /> : <Waiting query={query} />}
      add={{ label: t('members.add'), onPress: () => navigation.navigate('NewMember') }}
    />
  );
}
