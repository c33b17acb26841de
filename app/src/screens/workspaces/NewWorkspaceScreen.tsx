import { findTimeZone } from '@tikir/core/calendar/workingDay';
import { newWorkspaceSchema, WORKSPACE_DEFAULTS } from '@tikir/core/contract/workspaces';
import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { FormScreen } from '../../components/frames/FormScreen';
import { WorkspaceFields } from '../../components/workspaces/WorkspaceFields';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch, useAppSelector, useT } from '../../hooks/useStore';
import { useCreateWorkspaceMutation } from '../../services/api/workspaces';
import { workspaceChosen } from '../../store/account';
import { refreshAccount } from '../../store/refresh';
import { selectLanguage } from '../../store/selectors';

export function NewWorkspaceScreen(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const [createWorkspace] = useCreateWorkspaceMutation();
  const timeZone = findTimeZone(getCalendars()[0].timeZone ?? '') ?? 'Europe/Istanbul';
  const form = useSchemaForm({
    schema: newWorkspaceSchema,
    initial: { name: '', timeZone, language, ...WORKSPACE_DEFAULTS },
    save: async (input, { actionId }) => {
      const { id } = await createWorkspace({ ...input, actionId }).unwrap();
      await dispatch(refreshAccount());
      dispatch(workspaceChosen(id));
    },
  });
  return (
    <FormScreen form={form} submitLabel={t('accounts.createWorkspace')}>
      <WorkspaceFields form={form} />
    </FormScreen>
  );
}
