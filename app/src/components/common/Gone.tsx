import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** For a screen whose subject was deleted, or whose address names nothing. */
export function Gone(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  return (
    <EmptyState icon={SearchX} tone="neutral" title={t('refusals.not_found')}>
      <Button label={t('common.ok')} look="soft" onPress={navigation.goBack} />
    </EmptyState>
  );
}
