import { useDeferredValue } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Prompt } from './Prompt';
import type { BodyProps } from './props';
import { RichText } from './RichText';

const { padded } = StyleSheet.create({ padded: { flexGrow: 1, padding: 16 } });

export function TextBody({
  config,
  width,
  height,
}: BodyProps<{ text: string }>) {
  const markdown = useDeferredValue(config.text);
  return (
    <View style={{ width, height }}>
      <ScrollView
        nestedScrollEnabled
        tabIndex={0}
        contentContainerStyle={padded}
      >
        {markdown.trim() ? (
          <RichText markdown={markdown} />
        ) : (
          <Prompt
            icon="text-box-outline"
            title="Nothing written yet"
            text="Open this card’s settings to write your notes."
          />
        )}
      </ScrollView>
    </View>
  );
}
