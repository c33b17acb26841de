import { requiredText } from '@tikir/core/contract/common';
import type { Note } from '@tikir/core/contract/notes';
import { LIMITS } from '@tikir/core/limits';
import { describeAnswer } from '@tikir/core/tasks/describeReading';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useWorkspace } from '../../contexts/workspace';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch, useT } from '../../hooks/useStore';
import { showNotice } from '../../services/notices';
import { enqueue } from '../../store/queue/enqueue';
import { Text } from '../common/Text';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../frames/FormSheet';

const replySchema = z.object({ note: requiredText(LIMITS.noteLength) });

export function ReplySheet({ note, onClose }: { note: Note; onClose: () => void }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const { member } = useWorkspace();
  const { id: instanceId, title, authorName } = note;
  const form = useSchemaForm({
    schema: replySchema,
    initial: { note: '' },
    save: async (reply, { actionId }) => {
      await dispatch(enqueue(member, { kind: 'reply', instanceId, title, ...reply }, actionId));
      showNotice({ text: t('notes.replySaved') });
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={title} submitLabel={t('notes.sendReply')} onClose={onClose}>
      <Text>{`${authorName}: ${describeAnswer(t, note)}`}</Text>
      <TextField label={t('notes.yourReply')} multiline autoFocus {...form.field('note')} />
    </FormSheet>
  );
}
