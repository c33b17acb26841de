import { useNavigation } from '@react-navigation/native';
import type { LogLine } from '@tikir/core/contract/taskReport';
import { describeWhose, wordsOfLine } from '@tikir/core/reports/taskLines';
import { describeAnswer } from '@tikir/core/tasks/describeReading';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { StateCircle } from '../instances/StateCircle';

export function TaskLineCard({ line }: { line: LogLine }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { workspace } = useWorkspace();
  const { time, state, tone, isProblem, asides } = wordsOfLine(t, workspace, line);
  const answer = describeAnswer(t, line);
  const needsAttention = isProblem || line.state === 'missed';

  return (
    <Card
      tone={needsAttention ? tone : undefined}
      onPress={() => navigation.navigate('Task', { id: line.id })}
      style={styles.card}
    >
      <Row>
        <StateCircle state={line.state} tone={tone} />
        <Column gap={2} fill>
          <Text variant="row">{line.title}</Text>
          <Text variant="quiet">
            {[state, time, describeWhose(t, line)].filter(Boolean).join(' · ')}
          </Text>
          {answer ? <Text tone={isProblem ? tone : undefined}>{answer}</Text> : null}
          {asides.map((aside, place) => (
            <Text key={place} variant="quiet" tone="warning">
              {aside}
            </Text>
          ))}
        </Column>
        <Icon of={ChevronRight} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 10, paddingHorizontal: 14 } });
