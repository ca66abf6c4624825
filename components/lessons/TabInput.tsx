import { TextField } from '../../controls/TextField';
import type { InputProps } from './props';

export function TabInput({ onChange, ...field }: InputProps) {
  return <TextField multiline onChangeText={onChange} {...field} />;
}
