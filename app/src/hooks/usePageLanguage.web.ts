import { useEffect } from 'react';
import { selectLanguage } from '../store/state/selectors';
import { useAppSelector } from './useStore';

export function usePageLanguage(): void {
  const language = useAppSelector(selectLanguage);
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}
