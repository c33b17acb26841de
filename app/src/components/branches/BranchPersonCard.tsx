import type { BranchPerson } from '@tikir/core/contract/branches';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Avatar } from '../common/Avatar';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface Props {
  person: BranchPerson;
  onChoose: (person: BranchPerson) => void;
}

export function BranchPersonCard({ person, onChoose }: Props): ReactNode {
  const t = useT();
  const { displayName, username, workspaceName } = person;
  const caption = {
    picture: <Avatar name={displayName} />,
    title: displayName,
    help: [workspaceName, username].filter(Boolean).join(' · '),
  };

  if (person.passwordIsTemporary) {
    return (
      <Card tone="warning">
        <Caption {...caption} />
        <Text variant="quiet" tone="warning">
          {t('refusals.their_password_first')}
        </Text>
      </Card>
    );
  }
  return (
    <Card tone="primary" onPress={() => onChoose(person)}>
      <Caption {...caption}>
        <Icon of={Plus} tone="primary" />
      </Caption>
    </Card>
  );
}
