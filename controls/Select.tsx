import { Picker } from '@react-native-picker/picker';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { TOUCH_SIZE } from '../Elements';
import { typefaces } from '../Palette';
import type { ChoiceProps } from './Choice';

const { field } = StyleSheet.create({
  field: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 8,
    borderWidth: 2,
    borderRadius: 4,
    fontFamily: typefaces.regular,
    fontSize: 16,
  },
});

/** One of many options, in the platform's own picker. On iOS that is a tall wheel, so it belongs in a sheet. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const { ink, page, accent } = useTheme();
  return (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={chosen => onChange(chosen)}
      dropdownIconColor={ink}
      itemStyle={{ color: ink }}
      style={[
        field,
        { color: ink, backgroundColor: page, borderColor: accent },
      ]}
    >
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}
