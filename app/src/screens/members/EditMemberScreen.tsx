import { memberChangesSchema, type Member } from '@tikir/core/contract/members';
import type { ReactNode } from 'react';
import { SignInRows } from '../../components/accounts/SignInRows';
import { UsernameField } from '../../components/accounts/UsernameField';
import { FormScreen } from '../../components/frames/FormScreen';
import { ActivityButton } from '../../components/members/ActivityButton';
import { NameField, RoleField } from '../../components/members/MemberFields';
import { WithMember } from '../../components/members/WithMember';
import { useWorkspace } from '../../contexts/workspace';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useChangeMemberMutation } from '../../store/api/members';

function PersonForm({ member }: { member: Member }): ReactNode {
  const closeSaved = useCloseSaved();
  const [changeMember] = useChangeMemberMutation();
  const { id, displayName, username, role, active } = member;
  const isSelf = useWorkspace().member.id === id;
  const form = useSchemaForm({
    schema: memberChangesSchema,
    // An owner signs in with Google or Apple, and has no username.
    initial: { displayName, username: username ?? undefined, role },
    save: (_person, { changes }) =>
      changeMember({ id, ...changes })
        .unwrap()
        .then(closeSaved),
  });
  return (
    <FormScreen form={form}>
      <NameField {...form.field('displayName')} />
      {username !== null && (
        <UsernameField {...form.field('username')} value={form.values.username ?? ''} />
      )}
      <RoleField {...form.field('role')} />
      {!isSelf && active && username !== null && <SignInRows memberId={id} />}
      {!isSelf && <ActivityButton member={member} />}
    </FormScreen>
  );
}

export function EditMemberScreen({ id }: { id: string }): ReactNode {
  return <WithMember id={id}>{(member) => <PersonForm member={member} />}</WithMember>;
}
