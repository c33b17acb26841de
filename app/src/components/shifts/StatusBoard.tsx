import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '@tikir/core/calendar/instants';
import type { BoardGroup } from '@tikir/core/contract/board';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useLive } from '../../hooks/useLive';
import { useT } from '../../hooks/useStore';
import { useBoardGroupsQuery } from '../../store/api/shifts';
import { Button } from '../common/Button';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { BoardRow } from './BoardRow';
import { STATUS_LOOKS } from './statusLooks';

/** Taps and ticks come as news. A shift that comes near, or is forgotten, makes none. */
const HOURS_MOVE_ON_MS = 5 * MINUTE_MS;

function Group({ status, count, first }: BoardGroup): ReactNode {
  const t = useT();
  const navigation = useNavigation();

  const { tone, icon } = STATUS_LOOKS[status];
  const name = t(`shifts.${status}`);
  const seeAll = t('shifts.seeAll', { count });
  return (
    <Card tone={tone}>
      <Row gap={8}>
        <Icon of={icon} tone={tone} size={18} />
        <Text variant="label" tone={tone} role="heading">
          {`${name} (${count})`}
        </Text>
      </Row>
      {first.map((entry) => (
        <BoardRow key={entry.memberId} entry={entry} />
      ))}
      {count > first.length && (
        <Button
          label={seeAll}
          spokenLabel={`${name}: ${seeAll}`}
          look="soft"
          onPress={() => navigation.navigate('BoardGroup', { status })}
        />
      )}
    </Card>
  );
}

/** Who is working, on a break, finished, on leave or not started, for the manager's Home. */
export function StatusBoard(): ReactNode {
  const t = useT();
  const query = useBoardGroupsQuery(undefined, useLive(HOURS_MOVE_ON_MS));
  const empty = (
    <Card>
      <Caption
        picture={<IconTile icon={Users} tone="neutral" />}
        title={t('shifts.boardEmpty')}
        help={t('shifts.boardEmptyHelp')}
      />
    </Card>
  );
  return (
    <Section title={t('shifts.board')}>
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? empty : items.map((group) => <Group key={group.status} {...group} />)
        }
      </Loaded>
    </Section>
  );
}
