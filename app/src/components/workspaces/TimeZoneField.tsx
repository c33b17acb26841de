import { timeZoneNames } from '@tikir/core/calendar/workingDay';
import { listZoneCountries } from '@tikir/core/calendar/zoneCountries';
import { groupBy } from '@tikir/core/collections';
import type { Language } from '@tikir/core/languages';
import Globe from 'lucide-react-native/icons/globe';
import { useMemo, type ReactNode } from 'react';
import type { Binding } from '../../hooks/useSchemaForm';
import { useAppSelector, useT } from '../../hooks/useStore';
import { selectLanguage } from '../../store/state/selectors';
import type { Option } from '../fields/ChoiceField';
import { PickerField } from '../fields/PickerField';

function zoneOptions(language: Language): Option<string>[] {
  const byZone = groupBy(listZoneCountries(language), ({ zone }) => zone);
  return timeZoneNames().map((zone) => {
    const countries = byZone.get(zone) ?? [];
    return {
      value: zone,
      label: zone.replaceAll('_', ' '),
      help: countries.map(({ name }) => name).join(', '),
      keywords: countries.flatMap(({ allNames }) => allNames).join(' '),
    };
  });
}

export function TimeZoneField(binding: Binding<string>): ReactNode {
  const t = useT();
  const language = useAppSelector(selectLanguage);
  const options = useMemo(() => zoneOptions(language), [language]);
  return <PickerField label={t('accounts.timeZone')} icon={Globe} options={options} {...binding} />;
}
