import { useNavigation } from '@react-navigation/native';
import type { NewTask } from '@tikir/core/contract/tasks';
import { tidyRecurrence } from '@tikir/core/tasks/periods';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { Gone } from '../../components/common/Gone';
import { Row } from '../../components/common/Layout';
import { Waiting } from '../../components/common/Waiting';
import { TaskForm } from '../../components/tasks/TaskForm';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useLeaveTask } from '../../hooks/useLeaveTask';
import type { Saving } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useChangeTaskMutation, useDeleteTaskMutation, useTasksQuery } from '../../store/api/tasks';

export function EditTaskScreen({ id }: { id: string }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const leave = useLeaveTask();
  const closeSaved = useCloseSaved();
  const query = useTasksQuery();
  const [changeTask] = useChangeTaskMutation();
  const [deleteTask, { isSuccess: isDeleted }] = useDeleteTaskMutation();
  const [isAsking, setIsAsking] = useState(false);

  // After the form has gone, so that it doesn't ask about unsaved changes to a deleted task.
  useEffect(() => {
    if (isDeleted) leave();
  }, [isDeleted, leave]);

  const task = query.currentData?.items.find((one) => one.id === id);
  if (isDeleted) return null;
  if (!task) return query.currentData ? <Gone /> : <Waiting query={query} />;
  // A new frequency needs its day, even where that was left as the form offered it.
  const save = (edited: NewTask, { changes }: Saving<NewTask>): Promise<void> =>
    changeTask({ id, ...changes, ...(changes.frequency && tidyRecurrence(edited)) })
      .unwrap()
      .then(closeSaved);

  return (
    <TaskForm task={task} save={save}>
      <Row wrap gap={8}>
        <Button
          label={t('tasks.duplicate')}
          icon={Copy}
          look="soft"
          fill
          onPress={() => navigation.navigate('NewTask', { copyOf: id })}
        />
        <Button
          label={t('common.delete')}
          icon={Trash}
          look="soft"
          tone="danger"
          fill
          onPress={() => setIsAsking(true)}
        />
      </Row>
      {isAsking && (
        <ConfirmDialog
          title={t('tasks.deleteTitle', { title: task.title })}
          help={t('tasks.deleteHelp')}
          confirmLabel={t('tasks.deleteTask')}
          onConfirm={() => deleteTask(id).unwrap()}
          onClose={() => setIsAsking(false)}
        />
      )}
    </TaskForm>
  );
}
