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
  complete: 'instances.stepComplete',
  unable: 'instances.stepUnable',
  note: 'instances.stepNote',
  undo: 'instances.stepUndo',
  'send-back': 'instances.stepSendBack',
  correct: 'instances.stepCorrect',
  beaten: 'instances.stepBeaten',
  overtaken: 'instances.stepOvertaken',
  'overtaken-send-back': 'instances.stepOvertakenSendBack',
  reply: 'instances.stepReply',
};

function deedOf({ kind, value, at }: HistoryStep, { lastSendBack }: Instance): TextKey {
  if (kind === 'note' && value !== null) return 'instances.stepAnswer';
  if (kind === 'send-back' && lastSendBack?.missedFrom && at >= lastSendBack.missedFrom)
    return 'instances.stepMarkedMissed';
  return STEP_WORDS[kind];
}

function Step({ step, instance }: { step: HistoryStep; instance: Instance }): ReactNode {
  const t = useT();
  const when = useWhen();
  const { isManager } = useWorkspace();
  const { memberName, at, arrivedAt } = step;
  const words = describeAnswer(t, { ...step, reading: instance.reading });
  const cameLate = isManager && wasSentLater(at, arrivedAt);
  return (
    <Column gap={2}>
      <Text variant="label">{t(deedOf(step, instance), { name: memberName })}</Text>
      <Text variant="quiet">
        {cameLate ? `${when(at)} · ${t('common.sentLater')} (${when(arrivedAt)})` : when(at)}
      </Text>
      {words ? <Text selectable>{words}</Text> : null}
    </Column>
  );
}

export function TaskHistory({ history: steps, ...instance }: InstanceDetail): ReactNode {
  const t = useT();
  return (
    <Section title={t('instances.history')}>
      <Card>
        <Column gap={16}>
          {steps.length === 0 && <Text variant="quiet">{t('instances.noHistory')}</Text>}
          {steps.map((step, index) => (
            <Step key={index} step={step} instance={instance} />
          ))}
        </Column>
      </Card>
    </Section>
  );
}
