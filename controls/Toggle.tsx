import { Button, type ButtonProps } from './Button';
import { onKeys } from './keys';

interface Props extends Omit<ButtonProps, 'look' | 'onPress'> {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** An outlined button that is filled while it is on. */
export function Toggle({ on, onChange, ...rest }: Props) {
  const flip = () => onChange(!on);
  return (
    <Button
      role="checkbox"
      aria-checked={on}
      look={on ? 'filled' : 'outlined'}
      onPress={flip}
      {...onKeys({ ' ': flip })}
      {...rest}
    />
  );
}
