import { LANGUAGES, type Language } from '@tikir/core/languages';
import type { ReactNode } from 'react';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { ChoiceChips } from '../fields/ChoiceField';

export function LanguageChips(binding: Binding<Language>): ReactNode {
  const t = useT();
  const options = LANGUAGES.map((value) => ({ value, label: t(`accounts.${value}`) }));
  return <ChoiceChips label={t('accounts.language')} options={options} {...binding} />;
}
