import { branchAdditionSchema, type BranchPerson } from '@tikir/core/contract/branches';
import type { Role } from '@tikir/core/contract/members';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { showNotice } from '../../services/notices';
import { useAddFromBranchMutation } from '../../store/api/branches';
import { UsernameField } from '../accounts/UsernameField';
import { Text } from '../common/Text';
import { FormSheet } from '../frames/FormSheet';
import { RoleField } from '../members/MemberFields';

interface Props {
  person: BranchPerson;
  onClose: () => void;
}

export function AddFromBranchSheet({ person, onClose }: Props): ReactNode {
  const t = useT();
  const [addFromBranch] = useAddFromBranchMutation();
  const { memberId, displayName, username } = person;
  const form = useSchemaForm({
    schema: branchAdditionSchema,
    initial: { memberId, username: username ?? undefined, role: 'employee' as Role },
    save: async (addition, { actionId }) => {
      await addFromBranch({ ...addition, actionId }).unwrap();
      showNotice({ text: t('members.added', { name: displayName }) });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={displayName}
      submitLabel={t('branches.addHere')}
      onClose={onClose}
    >
      <Text>{t('branches.addFromHelp')}</Text>
      {username !== null && (
        <UsernameField {...form.field('username')} value={form.values.username ?? ''} />
      )}
      <RoleField {...form.field('role')} />
    </FormSheet>
  );
}
