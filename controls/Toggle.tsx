import { useMemo } from 'react';
import { Button, type ButtonProps } from './Button';
import { onKeys } from './keys';
import { useStable } from './useStable';

interface Props extends Omit<ButtonProps, 'look' | 'onPress'> {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** An outlined button that is filled while it is on. */
export function Toggle({ on, onChange, ...rest }: Props) {
  const flip = useStable(() => onChange(!on));
  const keys = useMemo(() => onKeys({ ' ': flip }), [flip]);
  return (
    <Button
      role="checkbox"
      aria-checked={on}
      look={on ? 'filled' : 'outlined'}
      onPress={flip}
      {...keys}
      {...rest}
    />
  );
}
