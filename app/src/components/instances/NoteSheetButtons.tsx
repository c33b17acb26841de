import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { TaskLine } from '../../hooks/taskLines';
import { useT } from '../../hooks/useStore';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { wordsFor } from './sheetChoices';
import type { NoteForm } from './useNoteForm';

interface Props {
  line: TaskLine;
  form: NoteForm;
  onClose: () => void;
}

/** The sheet's main action, over the others that it offers. From one of those, the only way on is back. */
export function NoteSheetButtons({ line, form, onClose }: Props): ReactNode {
  const t = useT();
  const { kind, choices, opened, saving } = form;
  if (!kind) return <Button label={t('common.ok')} look="soft" onPress={onClose} />;

  const [main = kind, ...others] = choices;
  const isCaution = kind === 'unable' || kind === 'send-back';
  const link = { look: 'plain', tone: 'neutral', fill: true, disabled: saving } as const;
  return (
    <>
      <Button
        label={t(wordsFor(kind, line, opened).button)}
        icon={kind === 'complete' ? Check : undefined}
        tone={isCaution ? 'warning' : 'primary'}
        disabled={saving}
        onPress={() => form.submit(kind)}
      />
      <Row gap={0} wrap>
        {kind === main ? (
          others.map((other) => (
            <Button
              key={other}
              {...link}
              label={t(wordsFor(other, line, opened).link)}
              onPress={() => (other === 'undo' ? form.submit(other) : form.switchTo(other))}
            />
          ))
        ) : (
          <Button {...link} label={t('common.back')} onPress={() => form.switchTo(main)} />
        )}
      </Row>
    </>
  );
}
