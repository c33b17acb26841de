import { closingBefore, settingsForClosing } from '@tikir/core/calendar/closingTime';
import { findTimeZone } from '@tikir/core/calendar/workingDay';
import { newWorkspaceSchema, WORKSPACE_DEFAULTS } from '@tikir/core/contract/workspaces';
import { getCalendars } from 'expo-localization';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/common/Banner';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { FormScreen } from '../../components/frames/FormScreen';
import { WorkspaceFields } from '../../components/workspaces/WorkspaceFields';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch, useAppSelector, useT } from '../../hooks/useStore';
import { useCreateWorkspaceMutation } from '../../store/api/workspaces';
import { refreshAccount } from '../../store/copies/refresh';
import { workspaceChosen } from '../../store/state/account';
import { selectLanguage, selectMembership } from '../../store/state/selectors';

export function NewWorkspaceScreen(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const ownerName = useAppSelector(({ account }) => account.details?.ownerName);
  const [createWorkspace] = useCreateWorkspaceMutation();
  const timeZone = findTimeZone(getCalendars()[0].timeZone ?? '') ?? 'Europe/Istanbul';
  // A second branch most likely closes when the first does.
  const here = useAppSelector(selectMembership)?.workspace;
  const [closesAt, setClosesAt] = useState((here && closingBefore(here.dayStartsAt)) ?? '');
  const form = useSchemaForm({
    schema: newWorkspaceSchema,
    initial: { name: '', timeZone, language, ...WORKSPACE_DEFAULTS },
    save: async (input, { actionId }) => {
      const closing = closesAt && !input.forClients ? settingsForClosing(closesAt) : {};
      const { id } = await createWorkspace({ ...input, ...closing, actionId }).unwrap();
      await dispatch(refreshAccount());
      dispatch(workspaceChosen(id));
    },
  });
  return (
    <FormScreen form={form} submitLabel={t('accounts.createWorkspace')}>
      <Banner
        tone="primary"
        icon={Info}
        text={ownerName && t('accounts.ownerJoins', { name: ownerName })}
      />
      <WorkspaceFields form={form} />
      {!form.values.forClients && (
        <DateTimeField
          mode="time"
          label={t('accounts.closesAt')}
          help={
            closesAt
              ? t('accounts.closingMeans', settingsForClosing(closesAt))
              : t('accounts.closesAtHelp')
          }
          value={closesAt || null}
          onChange={setClosesAt}
        />
      )}
    </FormScreen>
  );
}
