import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useServices } from '../../../contexts/services';
import { useAccount } from '../../../contexts/session';
import { Button } from '../../../controls/Button';
import { Detail, Line, Stack } from '../../../Elements';
import { emailSchema, passwordSchema } from '../../../model/credentials';
import { Brand } from '../Brand';
import { EmailField, Failure, PasswordField } from '../fields';
import type { StepName, StepProps } from './step';
import { useGuestFallback } from './useGuestFallback';
import { useSendCode } from './useSendCode';

export function LogIn(props: StepProps) {
  const { form, goTo, leave } = props;
  const { session } = useServices();
  const orGuest = useGuestFallback(props);
  const sendCode = useSendCode(props);
  const passwordField = useRef<TextInput>(null);

  // The sign-in may also come from another tab, or after its time-out.
  const signedIn = useAccount() !== null;
  useEffect(() => (signedIn ? leave() : undefined), [signedIn, leave]);

  const signIn = form.action(
    'Sign in',
    { email: emailSchema, password: passwordSchema },
    orGuest(({ email, password }) =>
      session.signIn(({ auth }) => auth.signIn(email, password)),
    ),
  );
  const byMail = (label: string, next: StepName) =>
    form.action(label, { email: emailSchema }, orGuest(sendCode(next)));

  return (
    <>
      <Brand />
      <Stack $gap={16}>
        <EmailField
          {...form.field('email')}
          onSubmitEditing={() => passwordField.current?.focus()}
        />
        <PasswordField
          ref={passwordField}
          {...form.field('password')}
          onSubmitEditing={signIn.onPress}
        />
        <Failure text={form.failure} />
        <Stack>
          <Button look="filled" {...signIn} />
          <Button icon="email" {...byMail('Email me a code', 'code')} />
          <Button
            look="bare"
            tone="accent"
            {...byMail('Forgot password?', 'resetCode')}
          />
        </Stack>
      </Stack>
      <Stack>
        <Line $wrap>
          <Button grow label="Continue as guest" onPress={leave} />
          <Button grow label="Create account" onPress={() => goTo('signUp')} />
        </Line>
        <Detail $centred>
          A guest's work stays on this device until you sign in.
        </Detail>
      </Stack>
    </>
  );
}
