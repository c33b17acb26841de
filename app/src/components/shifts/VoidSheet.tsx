import { voidingSchema } from '@tikir/core/contract/shifts';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useVoidShiftMutation } from '../../store/api/shifts';
import { Text } from '../common/Text';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../frames/FormSheet';

export function VoidSheet({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const t = useT();
  const [voidShift] = useVoidShiftMutation();
  const form = useSchemaForm({
    schema: voidingSchema,
    initial: { reason: '' },
    save: ({ reason }) => voidShift({ id, reason }).unwrap().then(onClose),
  });

  return (
    <FormSheet
      form={form}
      title={t('shifts.voidTitle')}
      submitLabel={t('shifts.void')}
      tone="danger"
      onClose={onClose}
    >
      <Text variant="quiet">{t('shifts.voidHelp')}</Text>
      <TextField
        label={t('shifts.reason')}
        help={t('shifts.reasonHelp')}
        multiline
        autoFocus
        {...form.field('reason')}
      />
    </FormSheet>
  );
}
