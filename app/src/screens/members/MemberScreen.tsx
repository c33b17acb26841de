import { useNavigation } from '@react-navigation/native';
import type { Member } from '@tikir/core/contract/members';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Layout';
import { MemberCaption } from '../../components/members/MemberCaption';
import { WithMember } from '../../components/members/WithMember';
import { MemberWeeks } from '../../components/reports/MemberWeeks';
import { useT } from '../../hooks/useStore';

function PersonCard({ member }: { member: Member }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { id, active, displayName } = member;
  // The card scrolls away, and what is ticked further down must not go to the wrong person.
  useEffect(() => navigation.setOptions({ title: displayName }), [navigation, displayName]);
  return (
    <Card>
      <MemberCaption member={member} />
      <Row wrap gap={8}>
        <Button
          label={t('members.edit')}
          icon={Pencil}
          look="soft"
          fill
          onPress={() => navigation.navigate('EditMember', { id })}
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

export function MemberScreen({ id }: { id: string }): ReactNode {
  return (
    <WithMember id={id}>
      {(member) => (
        <MemberWeeks memberId={id}>
          <PersonCard member={member} />
        </MemberWeeks>
      )}
    </WithMember>
  );
}
