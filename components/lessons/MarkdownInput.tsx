import { memo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../controls/Button';
import { Choice } from '../../controls/Choice';
import type { IconName } from '../../controls/Icon';
import { Labelled } from '../../controls/Labelled';
import { Entry } from '../../controls/TextField';
import { useStable } from '../../controls/useStable';
import { Card, Detail, Line } from '../../Elements';
import { TEXT_LIMIT } from '../../widgets/text';
import { FORMATS, type Edit, type Format } from '../../widgets/text/formats';
import type { InputProps } from './props';
import { RichText } from './RichText';

type Selection = Omit<Edit, 'text'>;

const TOOLS: [label: string, icon: IconName, format: Format][] = [
  ['Heading', 'format-header-pound', FORMATS.heading],
  ['Bold', 'format-bold', FORMATS.bold],
  ['Italic', 'format-italic', FORMATS.italic],
  ['Bulleted list', 'format-list-bulleted', FORMATS.bullets],
  ['Numbered list', 'format-list-numbered', FORMATS.numbers],
  ['Link', 'link', FORMATS.link],
  ['Chord', 'music-note', FORMATS.chord],
];

const VIEWS = [
  { value: false, label: 'Write' },
  { value: true, label: 'Preview' },
];

const Paper = styled(Entry)`
  height: 220px;
`;

const Proof = styled(Card)`
  min-height: 276px;
  padding: 16px;
`;

const Toolbar = memo(({ onPress }: { onPress: (format: Format) => void }) => (
  <Line role="toolbar" aria-label="Formatting" $gap={0} $wrap>
    {TOOLS.map(([name, icon, format]) => (
      <Button
        key={name}
        label={name}
        icon={icon}
        iconOnly
        look="bare"
        tone="ink"
        onPress={() => onPress(format)}
      />
    ))}
  </Line>
));

function Writer({ label, value, placeholder, onChange }: InputProps) {
  const entry = useRef<TextInput>(null);
  const selected = useRef({ start: value.length, end: value.length });
  // The selection is ours only from a tool's press until the field reports it.
  const [placed, setPlaced] = useState<Selection>();

  const apply = useStable((format: Format) => {
    const { text, ...selection } = format({ text: value, ...selected.current });
    selected.current = selection;
    onChange(text);
    setPlaced(selection);
    entry.current?.focus();
  });
  return (
    <>
      <Toolbar onPress={apply} />
      <Paper
        ref={entry}
        aria-label={label}
        multiline
        textAlignVertical="top"
        value={value}
        placeholder={placeholder}
        selection={placed}
        onChangeText={text => {
          setPlaced(undefined);
          onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selected.current = nativeEvent.selection;
          setPlaced(undefined);
        }}
      />
    </>
  );
}

function Preview({ markdown }: { markdown: string }) {
  if (markdown.length > TEXT_LIMIT) {
    return <Detail>Shorten the text to preview it.</Detail>;
  }
  return markdown.trim() ? (
    <RichText markdown={markdown} />
  ) : (
    <Detail>Write something to preview it.</Detail>
  );
}

export default function MarkdownInput(props: InputProps) {
  const [previewing, setPreviewing] = useState(false);
  return (
    <Labelled label={props.label}>
      <Choice
        label="View"
        options={VIEWS}
        value={previewing}
        onChange={setPreviewing}
      />
      {previewing ? (
        <Proof>
          <Preview markdown={props.value} />
        </Proof>
      ) : (
        <Writer {...props} />
      )}
    </Labelled>
  );
}
