import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function DiscardQuestion({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}): ReactNode {
  const t = useT();
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      help={t('common.discardHelp')}
      confirmLabel={t('common.discard')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/** Asks before the screen is left, by its back arrow, a swipe or Android's back button. */
export function DiscardGuard({ when }: { when: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <DiscardQuestion
      onDiscard={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
