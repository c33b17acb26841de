import { LANGUAGES, type Language } from '@tikir/core/languages';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector, useT } from '../../hooks/useStore';
import { showFailure } from '../../services/notices';
import { useChangeAccountMutation } from '../../store/api/accounts';
import { languageChosen } from '../../store/state/phone';
import { selectLanguage } from '../../store/state/selectors';
import { MenuRow } from '../common/MenuRow';
import { PickerSheet } from '../fields/PickerSheet';

/** The language is the account's, because the server writes reminders in it too. */
export function LanguageRow(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const current = useAppSelector(selectLanguage);
  const [changeAccount] = useChangeAccountMutation();
  const [isPicking, setIsPicking] = useState(false);
  const options = LANGUAGES.map((value) => ({ value, label: t(`accounts.${value}`) }));

  const choose = (language: Language): void => {
    setIsPicking(false);
    dispatch(languageChosen(language));
    changeAccount({ language }).unwrap().catch(showFailure);
  };
  return (
    <>
      <MenuRow
        icon={Languages}
        title={t('accounts.language')}
        help={t(`accounts.${current}`)}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PickerSheet
          title={t('accounts.language')}
          options={options}
          chosen={[current]}
          onPick={choose}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
