import { useEffect } from 'react';
import { useServices } from '../../../contexts/services';
import { useAccount } from '../../../contexts/session';
import { Button } from '../../../controls/Button';
import { TextField } from '../../../controls/TextField';
import { Body, Stack } from '../../../Elements';
import { CODE, codeSchema, emailSchema } from '../../../model/credentials';
import { Failure } from '../fields';
import type { StepProps } from './step';
import { useSendCode } from './useSendCode';

/** A link fills the code in but never sends it, so nobody lands in a stranger's account unawares. */
export function EnterCode(props: StepProps) {
  const { step, form, goTo, leave } = props;
  const { session, notices } = useServices();
  const account = useAccount();
  const sendCode = useSendCode(props);

  const redeem = form.action(
    'Continue',
    { email: emailSchema, code: codeSchema },
    async input => {
      const { call } = await session.backend();
      const { token, isNew, passwordRemoved } = await call('redeemCode', input);
      await session.signIn(
        ({ auth }) => auth.signInWithToken(token),
        isNew ? {} : undefined,
      );
      if (step === 'resetCode') {
        goTo('newPassword');
      } else if (passwordRemoved) {
        goTo('replacePassword');
      } else if (isNew) {
        goTo('name');
      } else {
        leave();
      }
    },
  );
  const resend = form.action(
    'Send a new code',
    { email: emailSchema },
    async input => {
      await sendCode(step)(input);
      notices.post({ text: 'A new code is on its way' });
    },
  );

  // The mail's link may have done the job in another tab.
  const done =
    step === 'code' &&
    !redeem.busy &&
    account?.emailProved &&
    account.email === emailSchema.safeParse(form.values.email).data;
  useEffect(() => (done ? leave() : undefined), [done, leave]);

  return (
    <>
      <Body>
        To continue as <Body $bold>{form.values.email.trim()}</Body>, use the
        code that we sent there.
      </Body>
      <TextField
        label="Code"
        hint={`It works once, for ${CODE.minutes} minutes.`}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        {...form.field('code')}
        onSubmitEditing={redeem.onPress}
      />
      <Failure text={form.failure} />
      <Stack>
        <Button look="filled" {...redeem} />
        <Button {...resend} />
        {!account && (
          <Button
            label="Sign in another way"
            look="bare"
            tone="accent"
            onPress={() => goTo('logIn')}
          />
        )}
      </Stack>
    </>
  );
}
