import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type { FormStatus } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import type { Tone } from '../../theme/themes';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { DiscardQuestion } from './DiscardGuard';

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
      onClose={form.hasUnsavedChanges ? () => setIsLeaving(true) : onClose}
    >
      {children}
      {isLeaving && <DiscardQuestion onDiscard={onClose} onClose={() => setIsLeaving(false)} />}
    </Sheet>
  );
}
