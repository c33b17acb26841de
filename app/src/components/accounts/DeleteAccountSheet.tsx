import { useState, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector, useT } from '../../hooks/useStore';
import { useManagedAloneQuery } from '../../services/api/workspaces';
import { selectMemberships } from '../../store/selectors';
import { deleteAccount } from '../../store/signIn';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Waiting } from '../common/Waiting';
import { ManagedAlone } from '../workspaces/ManagedAlone';

/** Asks before deleting an account, or says which workspaces must first be handed over. */
export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const query = useManagedAloneQuery();
  const hasWorkspaces = useAppSelector(selectMemberships).length > 0;
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const managedAlone = query.currentData?.items;
  const mayDelete = managedAlone?.length === 0;

  const confirm = (): void => {
    setBusy(true);
    dispatch(deleteAccount()).catch(({ message }: Error) => {
      setFailure(message);
      setBusy(false);
    });
  };
  const buttons = (
    <>
      {mayDelete && (
        <Button
          label={t('branches.deleteAccountYes')}
          tone="danger"
          busy={busy}
          onPress={confirm}
        />
      )}
      <Button label={t('common.cancel')} look="plain" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t('branches.deleteAccountTitle')} onClose={onClose} footer={buttons}>
      {managedAlone ? <ManagedAlone workspaces={managedAlone} /> : <Waiting query={query} />}
      {mayDelete && <Text>{t('branches.deleteAccountHelp')}</Text>}
      {mayDelete && hasWorkspaces && <Text>{t('branches.workspacesStay')}</Text>}
      <Banner text={failure} />
    </Sheet>
  );
}
