import type { TaskActionKind } from '@tikir/core/contract/instances';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import type { TaskLine } from '../../hooks/taskLines';
import { useT } from '../../hooks/useStore';
import { Banner } from '../common/Banner';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { ChoiceField } from '../fields/ChoiceField';
import { TextField } from '../fields/TextField';
import { describeLine, isOwed, ownWords, remarksOn } from './describeLine';
import { NoteSheetButtons } from './NoteSheetButtons';
import { ReadingField } from './ReadingField';
import { LastNote, RecentNotes } from './RecentNotes';
import { wordsFor } from './sheetChoices';
import { useNoteForm } from './useNoteForm';

interface Props {
  line: TaskLine;
  /** The action to open on, if not the main one. */
  kind?: TaskActionKind;
  onClose: () => void;
}

/** The second tap of a tick, and everything else that can be done to a task from its row. */
export function NoteSheet({ line, kind, onClose }: Props): ReactNode {
  const t = useT();
  const open = useWorkspace();
  const form = useNoteForm(line, kind, onClose);
  const { instance, task, people } = line;
  const question = form.kind && wordsFor(form.kind, line, form.opened).question;
  const words = form.kind !== 'note' && ownWords(t, line);
  const isOwnTick = form.kind === 'complete' && form.who.value?.memberId === open.member.id;
  const asksWho = form.kind === 'complete' && form.who.options.length > 1;

  return (
    <Sheet
      title={instance.title}
      onClose={onClose}
      attempts={form.attempts}
      footer={<NoteSheetButtons line={line} form={form} onClose={onClose} />}
    >
      {task?.note ? <Text>{task.note}</Text> : null}
      {(!isOwed(instance, open.today) || (people && !asksWho)) && (
        <Text variant="quiet">{describeLine(t, line, open)}</Text>
      )}
      {words ? <Text>{words}</Text> : null}
      {remarksOn(t, line).map(({ text, tone }, place) => (
        <Banner
          key={place}
          text={text}
          tone={tone ?? 'neutral'}
          icon={tone ? undefined : MessageSquare}
        />
      ))}
      {isOwnTick && !words && instance.asides.length === 0 && (
        <LastNote taskDefId={instance.taskDefId} />
      )}
      {asksWho && <ChoiceField label={t('instances.tickFor')} {...form.who} />}
      {form.reading && instance.reading && (
        <ReadingField
          reading={instance.reading}
          isFirst={form.kind === 'complete'}
          {...form.reading}
        />
      )}
      {/* The keyboard opens by itself only where something has to be typed. */}
      {question && (
        <TextField
          key={question}
          label={t(question)}
          multiline
          autoFocus={
            question !== 'instances.noteOptional' && !form.reading && form.choices[0] !== 'reply'
          }
          {...form.note}
        />
      )}
      {isOwnTick && <RecentNotes taskDefId={instance.taskDefId} {...form.note} />}
      <Banner text={form.failure} />
    </Sheet>
  );
}
