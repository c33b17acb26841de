import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDayWithYear } from '@tikir/core/text/format';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useContext, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WorkspaceContext } from '../../contexts/workspace';
import { useAppSelector, useT } from '../../hooks/useStore';
import { selectLanguage } from '../../store/state/selectors';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import type { DateTimeProps } from './dateTimeProps';
import { PickedBox } from './PickedBox';

// The picker works in UTC, so that neither the phone's zone nor a clock change shifts a value.
const timeZoneName = 'UTC';
const MONDAY = 1;
// Both show a 24-hour clock and weeks from Monday.
const LOCALES = { en: 'en-GB', tr: 'tr-TR' };

export function DateTimeBox({ mode, value, onChange, ...field }: DateTimeProps): ReactNode {
  const t = useT();
  const language = useAppSelector(selectLanguage);
  const today = useContext(WorkspaceContext)?.today ?? '2000-01-01';
  const [turning, setTurning] = useState<Date | null>(null);
  const isDate = mode === 'date';

  const pick = (date: Date): void => {
    setTurning(null);
    onChange(isDate ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16));
  };

  const open = (): void => {
    const start = new Date(
      isDate ? `${value || today}T12:00:00Z` : `${today}T${value || '09:00'}:00Z`,
    );
    if (Platform.OS === 'ios') return setTurning(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      timeZoneName,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => pick(date),
    });
  };

  const picked = value && isDate ? formatDayWithYear(t, value) : value || null;
  return (
    <>
      <PickedBox {...field} icon={isDate ? Calendar : Clock} picked={picked} onPress={open} />
      {turning && (
        <Sheet
          title={field.label}
          onClose={() => setTurning(null)}
          footer={<Button label={t('common.ok')} onPress={() => pick(turning)} />}
        >
          <DateTimePicker
            mode={mode}
            display={isDate ? 'inline' : 'spinner'}
            value={turning}
            timeZoneName={timeZoneName}
            locale={LOCALES[language]}
            onValueChange={(_event, date) => setTurning(date)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
