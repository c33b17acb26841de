import { workingDayAt } from '@tikir/core/calendar/workingDay';
import {
  mayDeleteWorkspace,
  newWorkspaceSchema,
  type NewWorkspace,
} from '@tikir/core/contract/workspaces';
import { formatDayWithWeekday } from '@tikir/core/text/format';
import { useEffect, useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { FormScreen } from '../../components/frames/FormScreen';
import { DeleteWorkspaceButton } from '../../components/workspaces/DeleteWorkspaceButton';
import { WorkspaceFields, type WorkspaceValues } from '../../components/workspaces/WorkspaceFields';
import { useWorkspace } from '../../contexts/workspace';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useMoment } from '../../hooks/useMoment';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch, useT } from '../../hooks/useStore';
import { useChangeWorkspaceMutation } from '../../store/api/workspaces';
import { refreshAccount } from '../../store/copies/refresh';

export function WorkspaceSettingsScreen(): ReactNode {
  const t = useT();
  const closeSaved = useCloseSaved();
  const { workspace, member } = useWorkspace();
  const [changeWorkspace] = useChangeWorkspaceMutation();
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(refreshAccount()), [dispatch]);
  const form = useSchemaForm<WorkspaceValues, NewWorkspace>({
    schema: newWorkspaceSchema,
    initial: workspace,
    save: (_settings, { changes }) =>
      changeWorkspace({ id: workspace.id, ...changes })
        .unwrap()
        .then(closeSaved),
  });
  const { now, today } = useMoment();
  const [isAsking, setIsAsking] = useState(false);
  const settings = newWorkspaceSchema.safeParse(form.values).data;
  const newToday = workingDayAt({ ...workspace, ...settings }, now);
  const submit = newToday === today ? form.submit : (): void => setIsAsking(true);

  return (
    <FormScreen form={{ ...form, submit }}>
      <WorkspaceFields form={form} />
      <DateTimeField
        mode="time"
        label={t('accounts.summaryTime')}
        help={t('accounts.summaryTimeHelp')}
        {...form.field('summaryTime')}
      />
      <DateTimeField
        mode="time"
        label={t('accounts.dayStartsAt')}
        help={t('accounts.dayStartsAtHelp')}
        {...form.field('dayStartsAt')}
      />
      {mayDeleteWorkspace(workspace, member.userId) && (
        <DeleteWorkspaceButton workspace={workspace} />
      )}
      {isAsking && (
        <ConfirmDialog
          title={t('accounts.movesTodayTitle')}
          help={t(newToday > today ? 'accounts.movesTodayOn' : 'accounts.movesTodayBack', {
            day: formatDayWithWeekday(t, newToday),
          })}
          confirmLabel={t('accounts.movesTodayYes')}
          onConfirm={form.submit}
          onClose={() => setIsAsking(false)}
        />
      )}
    </FormScreen>
  );
}
