import { workspaceDeletionSchema, type Workspace } from '@tikir/core/contract/workspaces';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWordsFor } from '../../hooks/useWordsFor';
import { showNotice } from '../../services/notices';
import type { CallError } from '../../store/api/callServer';
import { useDeleteWorkspaceMutation } from '../../store/api/workspaces';
import { workspaceDeleted } from '../../store/state/account';
import { signedOut } from '../../store/state/session';
import { Text } from '../common/Text';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../frames/FormSheet';

interface Props {
  workspace: Workspace;
  onClose: () => void;
}

/** A second try, after the first one's reply was lost, finds nothing left to delete. */
function unlessAlreadyGone(error: CallError): void {
  if (error.code !== 'workspace_not_found') throw error;
}

export function DeleteWorkspaceSheet({ workspace, onClose }: Props): ReactNode {
  const { id, name } = workspace;
  const t = useWordsFor(workspace);
  const dispatch = useAppDispatch();
  const [deleteWorkspace] = useDeleteWorkspaceMutation();
  const takesOwnLogin = useAppSelector(
    ({ account: { details } }) => details?.provider === null && details.memberships.length === 1,
  );
  const form = useSchemaForm({
    schema: workspaceDeletionSchema(name),
    initial: { name: '' },
    save: async (typed) => {
      await deleteWorkspace({ id, ...typed })
        .unwrap()
        .catch(unlessAlreadyGone);
      const text = t('branches.workspaceDeleted');
      onClose();
      if (takesOwnLogin) {
        dispatch(signedOut({ because: text }));
      } else {
        dispatch(workspaceDeleted(id));
        showNotice({ text });
      }
    },
  });
  return (
    <FormSheet
      form={{ ...form, hasUnsavedChanges: false }}
      title={t('branches.deleteWorkspaceTitle', { name })}
      submitLabel={t('branches.deleteForGood')}
      tone="danger"
      onClose={onClose}
    >
      <Text>{t('branches.deleteWorkspaceHelp')}</Text>
      {takesOwnLogin && <Text tone="danger">{t('branches.ownLoginGoes')}</Text>}
      <TextField
        label={t('branches.typeName')}
        help={name}
        autoCorrect={false}
        autoComplete="off"
        {...form.field('name')}
      />
    </FormSheet>
  );
}
