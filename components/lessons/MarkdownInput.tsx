import { TextField } from '../../controls/TextField';
import type { InputProps } from './props';

export function MarkdownInput({ onChange, ...field }: InputProps) {
  return <TextField multiline onChangeText={onChange} {...field} />;
}
