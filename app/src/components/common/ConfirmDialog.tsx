import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  help: string;
  confirmLabel: string;
  /** If it rejects, the question stays open and shows why. */
  onConfirm: () => unknown;
  onClose: () => void;
}

/** Asks before something that is hard to take back. It is open for as long as it is rendered. */
export function ConfirmDialog({
  title,
  help,
  confirmLabel,
  onConfirm,
  onClose,
  children,
}: Props): ReactNode {
  const t = useT();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  const confirm = async (): Promise<void> => {
    setBusy(true);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setFailure((error as Error).message);
      setBusy(false);
    }
  };

  const buttons = (
    <>
      <Button label={confirmLabel} tone="danger" busy={busy} onPress={confirm} />
      <Button label={t('common.cancel')} look="plain" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <Text>{help}</Text>
      {children}
      <Banner text={failure} />
    </Sheet>
  );
}
