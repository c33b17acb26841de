import { ANNOUNCEMENT_MAX_LENGTH, newAnnouncementSchema } from '@tikir/core/contract/announcements';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { Banner } from '../../components/common/Banner';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/frames/FormScreen';
import { useWorkspace } from '../../contexts/workspace';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { usePostAnnouncementMutation } from '../../store/api/announcements';

export function NewAnnouncementScreen(): ReactNode {
  const t = useT();
  const closeSaved = useCloseSaved('announcements.sent');
  const { workspace } = useWorkspace();
  const [post] = usePostAnnouncementMutation();
  const form = useSchemaForm({
    schema: newAnnouncementSchema,
    initial: { body: '' },
    save: (announcement, { actionId }) =>
      post({ ...announcement, actionId })
        .unwrap()
        .then(closeSaved),
  });
  const body = form.field('body');

  return (
    <FormScreen form={form} submitLabel={t('announcements.send')}>
      <TextField
        label={t('announcements.body')}
        placeholder={t('announcements.bodyExample')}
        help={t('announcements.length', {
          length: body.value.length,
          limit: ANNOUNCEMENT_MAX_LENGTH,
        })}
        multiline
        numberOfLines={7}
        autoFocus
        {...body}
      />
      <Banner
        tone="neutral"
        icon={Megaphone}
        text={t('announcements.sendHelp', { workspace: workspace.name })}
      />
    </FormScreen>
  );
}
