import { roleName } from '@tikir/core/members/roleName';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector, useT } from '../../hooks/useStore';
import { hideNotice } from '../../services/notices';
import { useBranchStatusQuery } from '../../store/api/summary';
import { workspaceChosen } from '../../store/state/account';
import { selectMemberships, selectWorkspaceId } from '../../store/state/selectors';
import { themedStyles } from '../../theme/useTheme';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';

/** The person's workspaces. One tap opens one. */
export function WorkspaceCards({ onChosen }: { onChosen?: () => void }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const openId = useAppSelector(selectWorkspaceId);
  const memberships = useAppSelector(selectMemberships);
  const managesSome = memberships.some(({ member }) => member.role === 'manager');
  const statuses = useBranchStatusQuery(undefined, { skip: !managesSome }).currentData?.items ?? [];
  const statusOf = new Map(statuses.map((status) => [status.workspaceId, status]));

  const choose = (id: string): void => {
    onChosen?.();
    // A notice may name a task of the workspace that is being left.
    hideNotice();
    dispatch(workspaceChosen(id));
  };
  return memberships.map(({ workspace, member }) => {
    const { id, name } = workspace;
    const { late = 0, missedYesterday = 0 } = statusOf.get(id) ?? {};
    return (
      <Card
        key={id}
        tone={id === openId ? 'primary' : 'neutral'}
        onPress={() => choose(id)}
        style={styles.card}
      >
        <Caption
          picture={<Avatar of="workspace" name={name} />}
          title={name}
          help={roleName(t, workspace, member.role)}
        >
          {id === openId ? <Icon of={Check} tone="primary" /> : <Icon of={ChevronRight} />}
        </Caption>
        {late + missedYesterday > 0 && (
          <Row wrap gap={6}>
            {late > 0 && <Badge tone="danger" label={t('home.lateCount', { count: late })} />}
            {missedYesterday > 0 && (
              <Badge tone="warning" label={t('home.missedYesterday', { count: missedYesterday })} />
            )}
          </Row>
        )}
      </Card>
    );
  });
}

// In the switcher's sheet, a card lies on its own colour.
const useStyles = themedStyles((theme) => ({
  card: { borderWidth: 1, borderColor: theme.border },
}));
