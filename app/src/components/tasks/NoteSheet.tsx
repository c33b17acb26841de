import type { TaskActionKind } from '@tikir/core/contract/instances';
import type { TextKey } from '@tikir/core/text/translate';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { ChoiceField } from '../fields/ChoiceField';
import { TextField } from '../fields/TextField';
import { describeLine } from './describeLine';
import type { TaskLine } from './lines';
import { RecentNotes } from './RecentNotes';
import { useNoteForm, type NoteForm } from './useNoteForm';

interface Props {
  line: TaskLine;
  onClose: () => void;
}

function wordsFor(
  kind: TaskActionKind,
  { instance, task }: TaskLine,
): { question: TextKey; button: TextKey } {
  if (kind === 'send-back') return { question: 'tasks.whySendBack', button: 'tasks.sendBack' };
  if (kind === 'unable' || (kind === 'note' && instance.state === 'unable'))
    return { question: 'tasks.whyNot', button: 'tasks.saveReason' };
  return {
    question: task?.noteRequired ? 'tasks.noteRequired' : 'tasks.noteOptional',
    button: kind === 'note' ? 'tasks.saveNote' : 'tasks.done',
  };
}

function Buttons({ line, onClose, form }: Props & { form: NoteForm }): ReactNode {
  const t = useT();
  const { kind, isOwn, saving } = form;
  if (!kind) return <Button label={t('common.ok')} look="soft" onPress={onClose} />;

  const isTick = kind === 'complete';
  const isCaution = kind === 'unable' || kind === 'send-back';
  return (
    <>
      <Button
        label={t(wordsFor(kind, line).button)}
        icon={isTick ? Check : undefined}
        tone={isCaution ? 'warning' : 'primary'}
        disabled={saving}
        onPress={() => form.submit(kind)}
      />
      <Row gap={0} wrap>
        {isTick && isOwn && (
          <Button
            label={t('tasks.unable')}
            look="plain"
            tone="neutral"
            fill
            onPress={() => form.switchTo('unable')}
          />
        )}
        {kind === 'unable' && (
          <Button
            label={t('common.back')}
            look="plain"
            tone="neutral"
            fill
            onPress={() => form.switchTo('complete')}
          />
        )}
        {kind === 'note' && (
          <Button
            label={t('tasks.undo')}
            look="plain"
            fill
            disabled={saving}
            onPress={() => form.submit('undo')}
          />
        )}
        {kind === 'note' && !isOwn && (
          <Button
            label={t('tasks.sendBack')}
            look="plain"
            fill
            onPress={() => form.switchTo('send-back')}
          />
        )}
      </Row>
    </>
  );
}

/** The second tap of a tick, and everything else that can be done to a task from its row. */
export function NoteSheet({ line, onClose }: Props): ReactNode {
  const t = useT();
  const open = useWorkspace();
  const form = useNoteForm(line, onClose);
  const { title, state, note, sentBackReason, taskDefId } = line.instance;
  const question = form.kind && wordsFor(form.kind, line).question;

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Buttons line={line} onClose={onClose} form={form} />}
    >
      {line.task?.note ? <Text>{line.task.note}</Text> : null}
      {(state !== 'open' || line.people?.length === 1) && (
        <Text variant="quiet">{describeLine(t, line, open)}</Text>
      )}
      {note && form.kind !== 'note' ? <Text>“{note}”</Text> : null}
      <Banner
        tone="warning"
        text={sentBackReason && t('tasks.sentBack', { reason: sentBackReason })}
      />
      {form.who.options.length > 1 && form.kind === 'complete' && (
        <ChoiceField label={t('tasks.tickFor')} {...form.who} />
      )}
      {/* The keyboard opens by itself only where something has to be typed. */}
      {question && (
        <TextField
          key={question}
          label={t(question)}
          multiline
          autoFocus={question !== 'tasks.noteOptional'}
          {...form.note}
        />
      )}
      {form.kind === 'complete' && form.isOwn && (
        <RecentNotes taskDefId={taskDefId} onPick={form.note.onChange} />
      )}
      <Banner text={form.failure} />
    </Sheet>
  );
}
