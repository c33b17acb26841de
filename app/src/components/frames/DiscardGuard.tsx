import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { ConfirmDialog } from '../common/ConfirmDialog';

/** Asks before the screen is left, by its back arrow, a swipe or Android's back button. */
export function DiscardGuard({ when }: { when: boolean }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      help={t('common.discardHelp')}
      confirmLabel={t('common.discard')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
