import { suggestUsername } from '@tikir/core/accounts/usernames';
import { newMemberSchema, type Member, type Role } from '@tikir/core/contract/members';
import { useState, type ReactNode } from 'react';
import { SignInDetails } from '../../components/accounts/SignInDetails';
import { UsernameField } from '../../components/accounts/UsernameField';
import { AddFromBranchRow } from '../../components/branches/AddFromBranchRow';
import { FormScreen } from '../../components/frames/FormScreen';
import { ColleagueField } from '../../components/members/ColleagueField';
import {
  NameField,
  RoleField,
  TemporaryPasswordField,
} from '../../components/members/MemberFields';
import { suggestPassword } from '../../components/members/suggestPassword';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { LAST_ADDED, useAddMemberMutation, useMembersQuery } from '../../store/api/members';
import { useTakeOverTasksMutation, useTasksQuery } from '../../store/api/tasks';

export function NewMemberScreen(): ReactNode {
  const t = useT();
  const [addMember] = useAddMemberMutation(LAST_ADDED);
  const members = useMembersQuery().currentData?.items ?? [];
  const [takeOverTasks] = useTakeOverTasksMutation();
  const [modelId, setModelId] = useState('');
  // Tasks for everyone, or for the shift, become theirs with no asking.
  const givenByName = useTasksQuery().currentData?.items.filter(
    ({ audience, finished }) => audience === 'people' && !finished,
  );
  const withTasks = new Set(givenByName?.flatMap(({ assigneeIds }) => assigneeIds));
  const [password] = useState(suggestPassword);
  const [suggestedUsername, setSuggestedUsername] = useState('');
  // Shown in the form's place, since a route of its own would put the password in an address.
  const [added, setAdded] = useState<{ member: Member; password: string }>();
  const form = useSchemaForm({
    schema: newMemberSchema,
    initial: { displayName: '', username: '', password, role: 'employee' as Role },
    save: async (input, { actionId }) => {
      const member = await addMember({ ...input, actionId }).unwrap();
      if (modelId) await takeOverTasks({ id: member.id, fromMemberId: modelId }).unwrap();
      setAdded({ member, password: input.password });
    },
  });

  const name = form.field('displayName');
  const username = form.field('username');

  const changeName = (typed: string): void => {
    name.onChange(typed);
    const choseTheirOwn = username.value !== '' && username.value !== suggestedUsername;
    if (choseTheirOwn) return;
    const taken = members.map((member) => member.username);
    const suggestion = suggestUsername(typed, taken);
    setSuggestedUsername(suggestion);
    username.onChange(suggestion);
  };

  if (added) {
    return (
      <SignInDetails {...added} outcome={t('members.added', { name: added.member.displayName })} />
    );
  }
  return (
    <FormScreen form={form}>
      <AddFromBranchRow />
      <NameField {...name} onChange={changeName} />
      <UsernameField help={t('members.usernameHelp')} {...username} />
      <TemporaryPasswordField {...form.field('password')} />
      <RoleField {...form.field('role')} />
      <ColleagueField
        label={t('lists.sameTasksAs')}
        people={members.filter(({ id }) => withTasks.has(id))}
        value={modelId}
        onChange={setModelId}
      />
    </FormScreen>
  );
}
