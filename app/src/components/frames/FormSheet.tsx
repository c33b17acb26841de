import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type { FormStatus } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import type { Tone } from '../../theme/themes';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface Props extends PropsWithChildren {
  form: FormStatus;
  title: string;
  submitLabel?: string;
  tone?: Tone;
  onClose: () => void;
}

/** A form of a field or two, in a bottom sheet. */
export function FormSheet({ form, title, submitLabel, tone, onClose, children }: Props): ReactNode {
  const t = useT();
  const [isLeaving, setIsLeaving] = useState(false);

  // Asked in the same sheet, because iOS freezes when two sheets close at once.
  if (isLeaving) {
    const stay = (): void => setIsLeaving(false);
    const answers = (
      <>
        <Button label={t('common.discard')} tone="danger" onPress={onClose} />
        <Button label={t('common.cancel')} look="plain" onPress={stay} />
      </>
    );
    return (
      <Sheet title={t('common.discardTitle')} footer={answers} onClose={stay}>
        <Text>{t('common.discardHelp')}</Text>
      </Sheet>
    );
  }

  const footer = (
    <>
      <Banner text={form.error} />
      <Button
        label={submitLabel ?? t('common.save')}
        tone={tone}
        busy={form.saving}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Sheet
      title={title}
      footer={footer}
      attempts={form.attempts}
      onClose={form.hasUnsavedChanges ? () => setIsLeaving(true) : onClose}
    >
      {children}
    </Sheet>
  );
}
