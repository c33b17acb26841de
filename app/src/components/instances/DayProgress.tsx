import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactNode } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useT } from '../../hooks/useStore';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

interface Props {
  title: string;
  done: number;
  total: number;
}

/** How far the day has got. It keeps its size when the last task is done, so that no row moves. */
export function DayProgress({ title, ...counts }: Props): ReactNode {
  const t = useT();
  if (counts.total === 0) return null;
  const isAllDone = counts.done === counts.total;

  return (
    <Column gap={2}>
      <Row spread wrap gap={4}>
        <Text variant="section">{title}</Text>
        <Row gap={6}>
          {isAllDone && (
            <Animated.View
              entering={ZoomIn}
              accessible
              role="img"
              aria-label={t('instances.allDone')}
            >
              <Icon of={PartyPopper} tone="success" size={18} />
            </Animated.View>
          )}
          <Text variant="quiet">{t('instances.progress', counts)}</Text>
        </Row>
      </Row>
      <ProgressBar label={title} tone={isAllDone ? 'success' : 'primary'} {...counts} />
    </Column>
  );
}
