import type { Time } from '@tikir/core/calendar/workingDay';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { Chip } from '../common/Chip';
import { Chips } from '../common/Chips';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { DateTimeBox } from '../fields/DateTimeBox';

/** Further times of day for a new task. Each makes a task of its own. */
export function MoreTimesField({ value: times, onChange }: Binding<Time[]>): ReactNode {
  const t = useT();
  return (
    <Column gap={8}>
      {times.map((time, index) => {
        const place = index + 2;
        return (
          <Row key={index} gap={4}>
            <Column fill>
              <DateTimeBox
                mode="time"
                label={t('tasks.anotherTime', { place })}
                value={time || null}
                onChange={(picked) =>
                  onChange(times.map((old, at) => (at === index ? picked : old)))
                }
              />
            </Column>
            <IconButton
              icon={X}
              label={t('tasks.removeTime', { place })}
              onPress={() => onChange(times.filter((_time, at) => at !== index))}
            />
          </Row>
        );
      })}
      <Chips>
        <Chip icon={Plus} label={t('tasks.addTime')} onPress={() => onChange([...times, ''])} />
      </Chips>
    </Column>
  );
}
