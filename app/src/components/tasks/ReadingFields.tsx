import type { ReactNode } from 'react';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { Chip } from '../common/Chip';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Field } from '../fields/Field';
import { NumberBox } from '../fields/NumberBox';
import { SwitchField } from '../fields/SwitchField';
import { TextBox } from '../fields/TextBox';
import type { ReadingValues } from './taskValues';

const USUAL_UNITS = ['°C', 'kg', '₺'];

export function ReadingFields({
  value: reading,
  onChange,
  error,
}: Binding<ReadingValues | null>): ReactNode {
  const t = useT();
  const part = (current: ReadingValues, name: keyof ReadingValues): Binding<string> => ({
    value: current[name],
    onChange: (typed) => onChange({ ...current, [name]: typed }),
  });

  return (
    <>
      <SwitchField
        label={t('tasks.reading')}
        help={t('tasks.readingHelp')}
        value={reading !== null}
        onChange={(isOn) => onChange(isOn ? { unit: '', min: '', max: '' } : null)}
      />
      {reading && (
        <Field label={t('tasks.range')} help={t('tasks.rangeHelp')} error={error}>
          <Row gap={8}>
            <Column fill>
              <TextBox
                label={t('tasks.unit')}
                placeholder={t('tasks.unit')}
                autoCapitalize="none"
                {...part(reading, 'unit')}
              />
            </Column>
            {USUAL_UNITS.map((unit) => (
              <Chip
                key={unit}
                label={unit}
                chosen={unit === reading.unit}
                onPress={() => onChange({ ...reading, unit })}
              />
            ))}
          </Row>
          <Row gap={8}>
            {(['min', 'max'] as const).map((end) => {
              const label = t(end === 'min' ? 'tasks.lowest' : 'tasks.highest');
              return (
                <Column key={end} gap={4} fill>
                  <Text variant="quiet">{label}</Text>
                  <NumberBox label={label} {...part(reading, end)} />
                </Column>
              );
            })}
          </Row>
        </Field>
      )}
    </>
  );
}
