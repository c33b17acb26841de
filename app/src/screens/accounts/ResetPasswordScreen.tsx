import { passwordResetSchema, type Member } from '@tikir/core/contract/members';
import { useState, type ReactNode } from 'react';
import { SignInDetails } from '../../components/accounts/SignInDetails';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { FormScreen } from '../../components/frames/FormScreen';
import { MemberCaption } from '../../components/members/MemberCaption';
import { TemporaryPasswordField } from '../../components/members/MemberFields';
import { suggestPassword } from '../../components/members/suggestPassword';
import { WithMember } from '../../components/members/WithMember';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useChangeMemberMutation } from '../../store/api/members';

function ResetForm({ member }: { member: Member }): ReactNode {
  const t = useT();
  const [changeMember] = useChangeMemberMutation();
  const [given, setGiven] = useState<string>();
  const [suggested] = useState(suggestPassword);
  const form = useSchemaForm({
    schema: passwordResetSchema,
    initial: { password: suggested },
    save: async ({ password }) => {
      await changeMember({ id: member.id, password }).unwrap();
      setGiven(password);
    },
  });

  if (given) {
    return <SignInDetails member={member} password={given} outcome={t('members.passwordReset')} />;
  }
  return (
    <FormScreen form={form} submitLabel={t('members.resetPassword')}>
      <Card>
        <MemberCaption member={member} />
      </Card>
      <TemporaryPasswordField {...form.field('password')} />
      <Banner tone="warning" text={t('members.resetWarning')} />
    </FormScreen>
  );
}

export function ResetPasswordScreen({ id }: { id: string }): ReactNode {
  return <WithMember id={id}>{(member) => <ResetForm member={member} />}</WithMember>;
}
