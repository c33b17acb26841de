import type { ChosenTasks, Task } from '@tikir/core/contract/tasks';
import type { Workspace } from '@tikir/core/contract/workspaces';
import type { Translate } from '@tikir/core/text/translate';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useAppSelector, useT } from '../../hooks/useStore';
import { showFailure, showNotice } from '../../services/notices';
import { useCopyTasksMutation } from '../../store/api/tasks';
import { selectMemberships } from '../../store/state/selectors';
import { Button } from '../common/Button';
import { PickerSheet } from '../fields/PickerSheet';

function describeCopies(t: Translate, copies: Task[], name: string): string {
  if (copies.length === 0) return t('lists.nothingToCopy', { name });
  const copied = t('lists.copied', { count: copies.length, name });
  return copies.some(({ assigneeIds }) => assigneeIds.length === 0)
    ? `${copied} ${t('lists.copiesNeedPeople')}`
    : copied;
}

/** Copies a list, as it is saved, to another workspace that the person manages. */
export function CopyListButton({ taskIds }: ChosenTasks): ReactNode {
  const t = useT();
  const hereId = useWorkspace().workspace.id;
  const [copyTasks, { isLoading }] = useCopyTasksMutation();
  const [isPicking, setIsPicking] = useState(false);
  const branches = useAppSelector(selectMemberships)
    .filter(({ workspace, member }) => member.role === 'manager' && workspace.id !== hereId)
    .map(({ workspace }) => workspace);
  const [only, another] = branches;
  if (!only) return null;

  const copyTo = ({ id: workspaceId, name }: Workspace): void => {
    setIsPicking(false);
    copyTasks({ taskIds, workspaceId })
      .unwrap()
      .then(({ items }) => showNotice({ text: describeCopies(t, items, name) }), showFailure);
  };
  return (
    <>
      <Button
        label={another ? t('lists.copyToBranch') : t('lists.copyTo', { name: only.name })}
        icon={Copy}
        look="soft"
        busy={isLoading}
        onPress={() => (another ? setIsPicking(true) : copyTo(only))}
      />
      {isPicking && (
        <PickerSheet
          title={t('lists.copyToBranch')}
          options={branches.map((value) => ({ value, label: value.name }))}
          chosen={[]}
          onPick={copyTo}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
