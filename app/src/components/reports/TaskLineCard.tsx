import { useNavigation } from '@react-navigation/native';
import type { TaskReportLine } from '@tikir/core/contract/taskReport';
import { formatLineDay } from '@tikir/core/reports/formatLineDay';
import { describeOutcome, STATE_TONES } from '@tikir/core/reports/taskOverview';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { StateCircle } from '../tasks/StateCircle';

export function TaskLineCard({ line }: { line: TaskReportLine }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { workspace } = useWorkspace();
  const { id, title, dueDate, state, note } = line;
  return (
    <Card tone={STATE_TONES[state]} onPress={() => navigation.navigate('Task', { id })}>
      <Caption
        picture={<StateCircle state={state} tone={STATE_TONES[state]} />}
        title={title}
        help={`${formatLineDay(t, dueDate)} · ${describeOutcome(t, workspace, line)}`}
      >
        <Icon of={ChevronRight} />
      </Caption>
      {note && <Text>“{note}”</Text>}
    </Card>
  );
}
