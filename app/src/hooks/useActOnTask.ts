import type { Instance, TaskActionKind } from '@tikir/core/contract/instances';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useWorkspace } from '../contexts/workspace';
import { showFailure, showNotice } from '../services/notices';
import { enqueue } from '../store/queue/enqueue';
import { useAppDispatch, useT } from './useStore';

type ActOnTask = (instance: Instance, kind: TaskActionKind, note: string | null) => Promise<void>;

/** Queues a tick or another task action, with its haptic and its offer to undo. */
export function useActOnTask(): ActOnTask {
  const t = useT();
  const dispatch = useAppDispatch();
  const { member } = useWorkspace();

  const queue: ActOnTask = async ({ id, title, taskDefId, periodKey }, kind, note) => {
    await dispatch(enqueue(member, { kind, instanceId: id, title, note, taskDefId, periodKey }));
    void impactAsync(ImpactFeedbackStyle.Light);
  };

  return async (instance, kind, note) => {
    await queue(instance, kind, note);
    if (kind !== 'complete' && kind !== 'unable') return;
    showNotice({
      tone: kind === 'complete' ? 'success' : 'warning',
      text: t(kind === 'complete' ? 'tasks.doneNotice' : 'tasks.unableNotice', {
        title: instance.title,
      }),
      action: {
        label: t('tasks.undo'),
        onPress: () => void queue(instance, 'undo', null).catch(showFailure),
      },
    });
  };
}
