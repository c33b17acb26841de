import Search from 'lucide-react-native/icons/search';
import type { PropsWithChildren, ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { EmptyState } from './EmptyState';

export function NoMatches({ children }: PropsWithChildren): ReactNode {
  const t = useT();
  return (
    <EmptyState
      icon={Search}
      tone="neutral"
      title={t('common.noMatches')}
      help={t('common.noMatchesHelp')}
    >
      {children}
    </EmptyState>
  );
}
