import { wasSentLater } from '@tikir/core/calendar/actionTime';
import type { HistoryStep } from '@tikir/core/contract/instances';
import type { TextKey } from '@tikir/core/text/translate';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { useWhen } from '../../hooks/useWhen';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

const STEP_WORDS: Record<HistoryStep['kind'], TextKey> = {
  complete: 'tasks.stepComplete',
  unable: 'tasks.stepUnable',
  note: 'tasks.stepNote',
  undo: 'tasks.stepUndo',
  'send-back': 'tasks.stepSendBack',
  beaten: 'tasks.stepBeaten',
};

function Step({ kind, memberName, note, at, arrivedAt }: HistoryStep): ReactNode {
  const t = useT();
  const when = useWhen();
  const cameLate = useWorkspace().isManager && wasSentLater(at, arrivedAt);
  return (
    <Column gap={2}>
      <Text variant="label">{t(STEP_WORDS[kind], { name: memberName })}</Text>
      <Text variant="quiet">
        {cameLate ? `${when(at)} · ${t('common.sentLater')} (${when(arrivedAt)})` : when(at)}
      </Text>
      {note ? <Text>“{note}”</Text> : null}
    </Column>
  );
}

export function TaskHistory({ steps }: { steps: HistoryStep[] }): ReactNode {
  const t = useT();
  return (
    <Section title={t('tasks.history')}>
      <Card>
        <Column gap={16}>
          {steps.length === 0 && <Text variant="quiet">{t('tasks.noHistory')}</Text>}
          {steps.map((step, index) => (
            <Step key={index} {...step} />
          ))}
        </Column>
      </Card>
    </Section>
  );
}
