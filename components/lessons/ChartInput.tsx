import styled from 'styled-components/native';
import { TextField } from '../../controls/TextField';
import type { InputProps } from './props';

const Lines = styled(TextField)`
  height: 9rem;
`;

/** A chord chart needs its line ends, which close bars and set headings apart. */
export function ChartInput({ onChange, ...field }: InputProps) {
  return (
    <Lines
      {...field}
      multiline
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={onChange}
    />
  );
}
