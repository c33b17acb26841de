import { MOST_BREAKS } from '@tikir/core/contract/shifts';
import type { BreakEntry } from '@tikir/core/shifts/entries';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { DateTimeField } from '../fields/DateTimeField';

const PICKER_WIDTH = 150;

interface BreakProps extends Binding<BreakEntry> {
  number: number;
  onRemove: () => void;
}

function BreakFields({ number, value, onChange, onRemove }: BreakProps): ReactNode {
  const t = useT();
  const { fontScale } = useWindowDimensions();
  const picker = (side: keyof BreakEntry, label: string): ReactNode => (
    <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: PICKER_WIDTH * fontScale }}>
      <DateTimeField
        mode="time"
        label={label}
        value={value[side]}
        onChange={(time) => onChange({ ...value, [side]: time })}
      />
    </View>
  );
  return (
    <View>
      <Row wrap>
        {picker('start', t('shifts.breakStart', { number }))}
        {picker('end', t('shifts.breakEnd', { number }))}
      </Row>
      <Button
        label={t('shifts.removeBreak', { number })}
        look="plain"
        tone="danger"
        onPress={onRemove}
      />
    </View>
  );
}

export function BreaksField({ value: breaks, onChange, error }: Binding<BreakEntry[]>): ReactNode {
  const t = useT();
  return (
    <Column gap={8}>
      {breaks.map((entry, index) => (
        <BreakFields
          key={index}
          number={index + 1}
          value={entry}
          onChange={(edited) => onChange(breaks.map((one) => (one === entry ? edited : one)))}
          onRemove={() => onChange(breaks.filter((one) => one !== entry))}
        />
      ))}
      <Banner text={error} />
      <Button
        label={t('shifts.addBreak')}
        icon={Plus}
        look="soft"
        disabled={breaks.length >= MOST_BREAKS}
        onPress={() => onChange([...breaks, { start: '', end: '' }])}
      />
    </Column>
  );
}
