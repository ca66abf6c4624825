import { useState, type ComponentProps } from 'react';
import { Button } from '../../controls/Button';
import { Callout } from '../../controls/Callout';
import { TextField } from '../../controls/TextField';
import { PASSWORD_LENGTH } from '../../model/credentials';

type Props = Partial<ComponentProps<typeof TextField>>;

export const EmailField = (props: Props) => (
  <TextField
    label="Email"
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="next"
    {...props}
  />
);

export const NameField = (props: Props) => (
  <TextField
    label="Display name"
    hint="Others see it on dashboards that you share or publish."
    autoComplete="nickname"
    autoCorrect={false}
    {...props}
  />
);

export function PasswordField({
  isNew,
  ...props
}: Props & { isNew?: boolean }) {
  const [hidden, setHidden] = useState(true);
  return (
    <TextField
      label="Password"
      hint={
        isNew && !props.error
          ? `At least ${PASSWORD_LENGTH} characters.`
          : undefined
      }
      secureTextEntry={hidden}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      beside={
        <Button
          label={hidden ? 'Show password' : 'Hide password'}
          icon={hidden ? 'eye' : 'eye-off'}
          iconOnly
          onPress={() => setHidden(!hidden)}
        />
      }
      {...props}
    />
  );
}

export const Failure = ({ text }: { text: string | null }) =>
  text ? <Callout tone="danger" text={text} /> : null;
