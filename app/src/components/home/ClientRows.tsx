import { useNavigation } from '@react-navigation/native';
import { daysBetween } from '@tikir/core/calendar/days';
import type { ClientDay } from '@tikir/core/contract/summary';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { useWhen } from '../../hooks/useWhen';
import { useClientDaysInfiniteQuery } from '../../store/api/summary';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { Waiting } from '../common/Waiting';

/** A day's silence is ordinary: they may not have got to today's tasks yet. */
const QUIET_DAYS = 2;

function ClientRow({
  id,
  displayName,
  done,
  total,
  lastAnsweredOn,
  firstAskedOn,
  lastNote,
  lastNoteTitle,
  lastNoteAt,
}: ClientDay): ReactNode {
  const t = useT();
  const when = useWhen();
  const navigation = useNavigation();
  const { today } = useWorkspace();
  const silentDays = daysBetween(lastAnsweredOn ?? firstAskedOn ?? today, today);
  const isSilent = silentDays >= QUIET_DAYS;
  const facts = [
    total > 0 ? t('instances.progress', { done, total }) : t('instances.none'),
    isSilent && t('home.silentFor', { count: silentDays }),
    !lastAnsweredOn && done === 0 && t('home.neverAnswered'),
  ];
  return (
    <Card
      tone={isSilent ? 'warning' : undefined}
      onPress={() => navigation.navigate('Member', { id })}
    >
      <Caption
        picture={<Avatar name={displayName} />}
        title={displayName}
        help={facts.filter(Boolean).join(' · ')}
      >
        <Icon of={ChevronRight} />
      </Caption>
      {lastNoteAt ? (
        <Column gap={0}>
          <Text numberOfLines={2}>“{lastNote}”</Text>
          <Text variant="quiet" numberOfLines={1}>{`${when(lastNoteAt)} · ${lastNoteTitle}`}</Text>
        </Column>
      ) : null}
    </Card>
  );
}

/** A coach's clients, whoever has been silent longest first. */
export function ClientRows(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const query = useClientDaysInfiniteQuery();
  const clients = query.currentData?.pages.flatMap(({ items }) => items) ?? [];
  if (!query.currentData) return <Waiting query={query} />;
  if (clients.length === 0) return null;
  return (
    <Section
      title={t('home.clients')}
      link={{ label: t('home.summary'), onPress: () => navigation.navigate('Summary') }}
    >
      {clients.map((client) => (
        <ClientRow key={client.id} {...client} />
      ))}
      {query.hasNextPage && (
        <Button
          label={t('home.showMore')}
          look="soft"
          busy={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
