import type { Instance, TaskActionKind } from '@tikir/core/contract/instances';
import { whyUntimely } from '@tikir/core/instances/judgeAction';
import { actionBy, type TaskAction } from '@tikir/core/instances/outcome';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useWorkspace } from '../contexts/workspace';
import { showFailure, showNotice } from '../services/notices';
import { enqueue } from '../store/queue/enqueue';
import { readNow } from '../store/state/clock';
import { draftKey, draftTyped } from '../store/state/drafts';
import { useAppDispatch, useT } from './useStore';

export type Words = Pick<TaskAction, 'note' | 'value'>;

export const NO_WORDS: Words = { note: null, value: null };

type ActOnTask = (instance: Instance, kind: TaskActionKind, words: Words) => Promise<void>;

/** Queues a tick or another task action, with its haptic and its offer to undo. */
export function useActOnTask(): ActOnTask {
  const t = useT();
  const dispatch = useAppDispatch();
  const open = useWorkspace();

  const queue: ActOnTask = async ({ id, title, taskDefId, periodKey, reading }, kind, words) => {
    const unit = reading?.unit;
    await dispatch(
      enqueue(open.member, { kind, instanceId: id, title, ...words, unit, taskDefId, periodKey }),
    );
    void impactAsync(ImpactFeedbackStyle.Light);
  };

  return async (instance, kind, words) => {
    const untimely = whyUntimely(
      instance,
      actionBy(open, { kind, ...words, at: dispatch(readNow()) }),
    );
    if (untimely) {
      // Sent all the same, so that its words end in the history or under "Not sent".
      const hasWords = words.note !== null || words.value !== null;
      if (hasWords) await queue(instance, kind, words);
      const why = t(`refusals.${untimely}`);
      return showNotice({
        tone: 'warning',
        text: hasWords ? `${why} ${t('queue.noteNotLost')}` : why,
      });
    }

    await queue(instance, kind, words);
    if (kind === 'reply') showNotice({ text: t('notes.replySaved') });
    if (kind !== 'complete' && kind !== 'unable') return;

    const undo = (): void => {
      if (words.note) dispatch(draftTyped({ key: draftKey(instance.id, kind), text: words.note }));
      queue(instance, 'undo', NO_WORDS).catch(showFailure);
    };
    showNotice({
      tone: kind === 'complete' ? 'success' : 'warning',
      text: t(kind === 'complete' ? 'instances.doneNotice' : 'instances.unableNotice', {
        title: instance.title,
      }),
      action: { label: t('instances.undo'), onPress: undo },
    });
  };
}
