import { useServices } from '../../../contexts/services';
import { Callout } from '../../../controls/Callout';
import { newPasswordSchema } from '../../../model/credentials';
import { PasswordField } from '../fields';
import { Actions } from './Actions';
import type { StepProps } from './step';

const REMOVED =
  "You're signed in. This address had a password from before it was confirmed. To keep the account yours, that password no longer works and other devices were signed out.";

export function NewPassword(props: StepProps) {
  const { step, form, leave } = props;
  const { session, notices } = useServices();
  const save = form.action(
    'Save password',
    { newPassword: newPasswordSchema },
    async ({ newPassword }) => {
      await (await session.backend()).auth.setPassword(newPassword);
      notices.post({ text: 'Password saved' });
      leave();
    },
  );
  return (
    <>
      {step === 'replacePassword' && <Callout tone="caution" text={REMOVED} />}
      <PasswordField
        label="New password"
        isNew
        autoFocus
        {...form.field('newPassword')}
        onSubmitEditing={save.onPress}
      />
      <Actions {...props} main={save} />
    </>
  );
}
