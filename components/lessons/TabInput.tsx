import { Platform, ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../controls/Button';
import { Labelled } from '../../controls/Labelled';
import { Entry } from '../../controls/TextField';
import { useWindow } from '../../controls/useWindow';
import { withEmptyStave } from '../../widgets/tab/emptyStave';
import { MONOSPACE } from './monospace';
import type { InputProps } from './props';

const SIZE = 14;
/** A little over the advance of any monospaced font, in ems. */
const ADVANCE = 0.62;
const SPARE_COLUMNS = 5;
const MOST_COLUMNS = 300;

/** Only with its ASCII keyboard does iOS leave two hyphens as they are. */
const KEYBOARD = Platform.select({ ios: 'ascii-capable' } as const);

const Grid = styled(Entry)`
  flex-grow: 1;
  height: 280px;
  font-family: ${MONOSPACE};
  font-size: ${SIZE}px;
  line-height: 18px;
`;

const { filled } = StyleSheet.create({ filled: { flexGrow: 1 } });

/** As wide as its longest line, since a stave that wraps cannot be read. */
export default function TabInput({
  label,
  value,
  placeholder,
  onChange,
}: InputProps) {
  const { fontScale } = useWindow();
  const longest = value
    .split('\n')
    .reduce((most, line) => Math.max(most, line.length), 0);
  const minWidth =
    Math.min(longest + SPARE_COLUMNS, MOST_COLUMNS) *
    SIZE *
    ADVANCE *
    fontScale;
  return (
    <Labelled label={label}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={filled}
      >
        <Grid
          aria-label={label}
          multiline
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          keyboardType={KEYBOARD}
          textAlignVertical="top"
          style={{ minWidth }}
          value={value}
          placeholder={placeholder}
          onChangeText={onChange}
        />
      </ScrollView>
      <Button
        label="Insert an empty stave"
        icon="plus"
        onPress={() => onChange(withEmptyStave(value))}
      />
    </Labelled>
  );
}
