import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { useServices } from '../../../contexts/services';
import { Button } from '../../../controls/Button';
import { Body, Stack } from '../../../Elements';
import {
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
} from '../../../model/credentials';
import { EmailField, Failure, NameField, PasswordField } from '../fields';
import type { StepProps } from './step';
import { useGuestFallback } from './useGuestFallback';

export function SignUp(props: StepProps) {
  const { form, goTo } = props;
  const { session } = useServices();
  const orGuest = useGuestFallback(props);
  const emailField = useRef<TextInput>(null);
  const passwordField = useRef<TextInput>(null);

  const create = form.action(
    'Create account',
    {
      displayName: displayNameSchema,
      email: emailSchema,
      password: newPasswordSchema,
    },
    orGuest(async ({ displayName, email, password }) => {
      await session.signIn(({ auth }) => auth.signUp(email, password), {
        displayName,
      });
      goTo('offerProof');
    }),
  );

  return (
    <>
      <Body>
        One free account keeps your dashboards on every phone, tablet and
        browser.
      </Body>
      <NameField
        autoFocus
        enterKeyHint="next"
        {...form.field('displayName')}
        onSubmitEditing={() => emailField.current?.focus()}
      />
      <EmailField
        ref={emailField}
        {...form.field('email')}
        onSubmitEditing={() => passwordField.current?.focus()}
      />
      <PasswordField
        ref={passwordField}
        isNew
        {...form.field('password')}
        onSubmitEditing={create.onPress}
      />
      <Failure text={form.failure} />
      <Stack>
        <Button look="filled" {...create} />
        <Button label="I have an account" onPress={() => goTo('logIn')} />
      </Stack>
    </>
  );
}
