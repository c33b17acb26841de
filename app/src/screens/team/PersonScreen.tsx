import { useNavigation } from '@react-navigation/native';
import type { Member } from '@tikir/core/contract/members';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Layout';
import { MemberCaption } from '../../components/team/MemberCaption';
import { PersonWeeks } from '../../components/team/PersonWeeks';
import { WithMember } from '../../components/team/WithMember';
import { useT } from '../../hooks/useStore';

function PersonCard({ member }: { member: Member }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { id, active } = member;
  return (
    <Card>
      <MemberCaption member={member} />
      <Row wrap gap={8}>
        <Button
          label={t('team.edit')}
          icon={Pencil}
          look="soft"
          fill
          onPress={() => navigation.navigate('EditPerson', { id })}
        />
        {active && (
          <Button
            label={t('tasks.add')}
            icon={Plus}
            look="soft"
            fill
            onPress={() => navigation.navigate('NewTask', { memberId: id })}
          />
        )}
      </Row>
    </Card>
  );
}

export function PersonScreen({ id }: { id: string }): ReactNode {
  return (
    <WithMember id={id}>
      {(member) => (
        <PersonWeeks memberId={id}>
          <PersonCard member={member} />
        </PersonWeeks>
      )}
    </WithMember>
  );
}
