import { workingDayAt } from '@tikir/core/calendar/workingDay';
import { fieldErrors } from '@tikir/core/contract/fieldErrors';
import {
  taskActionSchema,
  type Instance,
  type TaskActionKind,
} from '@tikir/core/contract/instances';
import { whatIsMissing, whyUntimely, type ActionMoment } from '@tikir/core/instances/judgeAction';
import { actionBy } from '@tikir/core/instances/outcome';
import { formatNumber } from '@tikir/core/tasks/describeReading';
import { parseReading } from '@tikir/core/tasks/readings';
import { useState } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { isTheirs, type TaskLine } from '../../hooks/taskLines';
import { NO_WORDS, useActOnTask, type Words } from '../../hooks/useActOnTask';
import { useDraft, type Draft } from '../../hooks/useDraft';
import type { Binding } from '../../hooks/useSchemaForm';
import { useAppDispatch, useT } from '../../hooks/useStore';
import { readNow } from '../../store/state/clock';
import { draftKey, draftTyped } from '../../store/state/drafts';
import type { Option } from '../fields/ChoiceField';
import { choicesFor } from './sheetChoices';

export interface NoteForm {
  /** What the main button does. Undefined when there is only something to read. */
  kind?: TaskActionKind;
  choices: TaskActionKind[];
  switchTo: (kind: TaskActionKind) => void;
  /** The sheet's words are those of this moment, even if the day ends while it is open. */
  opened: ActionMoment;
  note: Binding<string>;
  /** Set when the action takes a reading. */
  reading?: Binding<string>;
  /** For a manager who ticks a shared task: whose instance it counts for. */
  who: Binding<Instance | null> & { options: Option<Instance>[] };
  submit: (kind: TaskActionKind) => void;
  saving: boolean;
  attempts: number;
  failure?: string;
}

type Errors = Partial<Record<'note' | 'reading' | 'who' | 'failure', string>>;

/** Those whose task it is, or anyone who holds it when it is nobody's. */
function whoMightHaveDoneIt(line: TaskLine, memberId: string): Option<Instance>[] {
  const people = line.sharers ?? line.people ?? [];
  const theirs = people.filter(({ instance }) => isTheirs(instance));
  const likely =
    theirs.length > 0
      ? people.filter((one) => theirs.includes(one) || one.instance.memberId === memberId)
      : people;
  return likely.map(({ instance, name }) => ({ value: instance, label: name }));
}

/** The note sheet's state. What is typed lives in the stored drafts, so closing anything loses nothing. */
export function useNoteForm(
  line: TaskLine,
  wanted: TaskActionKind | undefined,
  onDone: () => void,
): NoteForm {
  const t = useT();
  const dispatch = useAppDispatch();
  const open = useWorkspace();
  const actOnTask = useActOnTask();
  const { instance, task } = line;
  const [openedAt] = useState(() => dispatch(readNow()));
  const choices = choicesFor(line, open, openedAt);
  const [kind, setKind] = useState(wanted ?? choices[0]);
  const [errors, setErrors] = useState<Errors>({});
  const [attempts, setAttempts] = useState(0);
  const [saving, setSaving] = useState(false);

  const options = whoMightHaveDoneIt(line, open.member.id);
  const own =
    options.find(({ value }) => value.memberId === open.member.id && value.onDuty)?.value ?? null;
  const [doer, setDoer] = useState<Instance | null>(options.length > 1 ? own : instance);

  const tickKey = draftKey(instance.id, 'complete');
  const unsentTick = useDraft(tickKey).text;
  // What was typed for a tick that a colleague got to first is offered as the reply.
  const noteKey =
    kind === 'reply' && unsentTick && !choices.includes('complete')
      ? tickKey
      : draftKey(instance.id, kind ?? 'note');
  const note = useDraft(noteKey, kind === 'note' ? instance.note : null);
  const reading = useDraft(
    draftKey(instance.id, 'reading'),
    instance.value === null ? null : formatNumber(t, instance.value),
  );
  const takesReading =
    instance.reading !== null &&
    (kind === 'complete' || kind === 'correct' || (kind === 'note' && instance.state === 'done'));

  const check = (target: Instance, action: TaskActionKind): Words | { errors: Errors } => {
    if (action === 'undo') return NO_WORDS;
    const { data, error } = taskActionSchema.safeParse({ note: note.text });
    if (error) return { errors: fieldErrors(error, t) };
    const number =
      takesReading && reading.text.trim()
        ? parseReading(reading.text, instance.reading?.unit)
        : undefined;
    if (number?.refusal) return { errors: { reading: t(`refusals.${number.refusal}`) } };

    const isUntouched = action === 'note' && number?.value === instance.value;
    const words = { note: data.note ?? null, value: isUntouched ? null : (number?.value ?? null) };
    const made = actionBy(open, { kind: action, ...words, at: dispatch(readNow()) });
    const missing = whyUntimely(target, made)
      ? null
      : whatIsMissing(target, made, { note: task?.noteRequired ?? false, reading: takesReading });
    if (!missing) return words;
    if (missing === 'same_reading') return { errors: { reading: t('refusals.same_reading') } };
    return {
      errors: missing.startsWith('reading')
        ? { reading: t('refusals.reading_required') }
        : { note: t(`refusals.${missing}`) },
    };
  };

  const submit = (action: TaskActionKind): void => {
    setAttempts(attempts + 1);
    const target = action === 'complete' ? doer : instance;
    if (!target) return setErrors({ who: t('instances.chooseWho') });
    const checked = check(target, action);
    if ('errors' in checked) return setErrors(checked.errors);

    setSaving(true);
    actOnTask(target, action, checked).then(
      () => {
        onDone();
        note.discard();
        if (takesReading) reading.discard();
        // An undone note waits for the next tick.
        if (action === 'undo') dispatch(draftTyped({ key: tickKey, text: note.text }));
      },
      ({ message }: Error) => {
        setErrors({ failure: message });
        setSaving(false);
      },
    );
  };

  const bind = (draft: Draft, error: string | undefined): Binding<string> => ({
    value: draft.text,
    error,
    onChange: (typed) => {
      draft.setText(typed);
      setErrors({});
    },
  });
  return {
    kind,
    choices,
    switchTo: (next) => {
      setKind(next);
      setErrors({});
    },
    opened: { at: openedAt, day: workingDayAt(open.workspace, openedAt) },
    note: bind(note, errors.note),
    reading: takesReading ? bind(reading, errors.reading) : undefined,
    who: { options, value: doer, onChange: setDoer, error: doer ? undefined : errors.who },
    submit,
    saving,
    attempts,
    failure: errors.failure,
  };
}
