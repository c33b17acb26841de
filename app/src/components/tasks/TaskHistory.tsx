import { wasSentLater } from '@tikir/core/calendar/actionTime';
import type { HistoryStep, Instance, InstanceDetail } from '@tikir/core/contract/instances';
import { describeAnswer } from '@tikir/core/tasks/describeReading';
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
  overtaken: 'tasks.stepOvertaken',
  'overtaken-send-back': 'tasks.stepOvertakenSendBack',
  reply: 'tasks.stepReply',
};

function Step(step: HistoryStep & Pick<Instance, 'reading'>): ReactNode {
  const t = useT();
  const { kind, memberName, at, arrivedAt } = step;
  const words = describeAnswer(t, step);
  const when = useWhen();
  const cameLate = useWorkspace().isManager && wasSentLater(at, arrivedAt);
  return (
    <Column gap={2}>
      <Text variant="label">{t(STEP_WORDS[kind], { name: memberName })}</Text>
      <Text variant="quiet">
        {cameLate ? `${when(at)} · ${t('common.sentLater')} (${when(arrivedAt)})` : when(at)}
      </Text>
      {words ? <Text selectable>{words}</Text> : null}
    </Column>
  );
}

export function TaskHistory({
  history: steps,
  reading,
}: Pick<InstanceDetail, 'history' | 'reading'>): ReactNode {
  const t = useT();
  return (
    <Section title={t('tasks.history')}>
      <Card>
        <Column gap={16}>
          {steps.length === 0 && <Text variant="quiet">{t('tasks.noHistory')}</Text>}
          {steps.map((step, index) => (
            <Step key={index} {...step} reading={reading} />
          ))}
        </Column>
      </Card>
    </Section>
  );
}
