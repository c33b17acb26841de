import { fieldErrors } from '@tikir/core/contract/fieldErrors';
import {
  taskActionSchema,
  type Instance,
  type TaskActionKind,
} from '@tikir/core/contract/instances';
import { isAnswered, isAnsweredBy, missingNote } from '@tikir/core/tasks/outcome';
import { useState } from 'react';
import { useWorkspace, type OpenWorkspace } from '../../contexts/workspace';
import { useActOnTask } from '../../hooks/useActOnTask';
import type { Binding } from '../../hooks/useSchemaForm';
import { useAppDispatch, useAppSelector, useT } from '../../hooks/useStore';
import { draftKey, draftTyped, draftUsed } from '../../store/drafts';
import type { Option } from '../fields/ChoiceField';
import type { TaskLine } from './lines';

export interface NoteForm {
  /** What the main button does. Null when there is only something to read. */
  kind: TaskActionKind | null;
  switchTo: (kind: TaskActionKind) => void;
  note: Binding<string>;
  /** For a manager who ticks a shared task: whose instance it counts for. */
  who: Binding<Instance | null> & { options: Option<Instance>[] };
  /** Whether the instance is the signed-in person's. */
  isOwn: boolean;
  submit: (kind: TaskActionKind) => void;
  saving: boolean;
  failure?: string;
}

function firstKind(
  instance: Instance,
  { member, isManager }: OpenWorkspace,
): TaskActionKind | null {
  if (!isAnswered(instance)) return 'complete';
  if (isAnsweredBy(instance, member.id)) return 'note';
  return isManager ? 'send-back' : null;
}

/** The note sheet's state. What is typed lives in the stored drafts, so closing anything loses nothing. */
export function useNoteForm(
  { instance, task, people = [] }: TaskLine,
  onDone: () => void,
): NoteForm {
  const t = useT();
  const dispatch = useAppDispatch();
  const open = useWorkspace();
  const actOnTask = useActOnTask();
  const [kind, setKind] = useState(firstKind(instance, open));
  const [errors, setErrors] = useState<{ note?: string; who?: string; failure?: string }>({});
  const [saving, setSaving] = useState(false);

  const options = isAnswered(instance)
    ? []
    : people.map((person) => ({ value: person.instance, label: person.name }));
  const own = options.find(({ value }) => value.memberId === open.member.id)?.value ?? null;
  const [target, setTarget] = useState<Instance | null>(options.length > 1 ? own : instance);

  const key = draftKey(instance.id, kind ?? 'note');
  const draft = useAppSelector(({ drafts }) => drafts.find((one) => one.key === key)?.text);
  const text = draft ?? (kind === 'note' ? instance.note : null) ?? '';

  const submit = (action: TaskActionKind): void => {
    if (!target) return setErrors({ who: t('tasks.chooseWho') });
    const { data, error } = taskActionSchema.safeParse({ note: action === 'undo' ? null : text });
    if (error) return setErrors(fieldErrors(error, t));
    const note = data.note ?? null;
    const missing = missingNote(
      { ...target, noteRequired: task?.noteRequired ?? false },
      { kind: action, note },
    );
    if (missing) return setErrors({ note: t(`refusals.${missing}`) });

    setSaving(true);
    actOnTask(target, action, note).then(
      () => {
        onDone();
        dispatch(draftUsed(key));
      },
      ({ message }: Error) => {
        setErrors({ failure: message });
        setSaving(false);
      },
    );
  };

  return {
    kind,
    switchTo: (next) => {
      setKind(next);
      setErrors({});
    },
    note: {
      value: text,
      error: errors.note,
      onChange: (typed) => {
        dispatch(draftTyped({ key, text: typed }));
        setErrors({});
      },
    },
    who: { options, value: target, onChange: setTarget, error: target ? undefined : errors.who },
    isOwn: target?.memberId === open.member.id,
    submit,
    saving,
    failure: errors.failure,
  };
}
