import { ScrollView, View } from 'react-native';
import styled from 'styled-components/native';
import { Fill } from '../../Elements';
import { Prompt } from './Prompt';
import type { BodyProps } from './props';
import { RichText } from './RichText';

const ADVICE = 'Open this card’s settings to write your notes.';

const Margins = styled.View`
  padding: 16px;
`;

export default function TextBody({
  config,
  width,
  height,
  editable,
  onHeight,
}: BodyProps<{ text: string }>) {
  return (
    <View style={{ width, height }}>
      {config.text.trim() ? (
        <ScrollView nestedScrollEnabled tabIndex={0}>
          <Margins
            onLayout={({ nativeEvent }) =>
              onHeight?.(nativeEvent.layout.height)
            }
          >
            <RichText markdown={config.text} />
          </Margins>
        </ScrollView>
      ) : (
        <Fill onLayout={() => onHeight?.(0)}>
          <Prompt
            icon="text-box-outline"
            title="Nothing written yet"
            text={editable ? ADVICE : undefined}
          />
        </Fill>
      )}
    </View>
  );
}
