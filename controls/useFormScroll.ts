import { useRef } from 'react';
import {
  Platform,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';

/** For a field's hint or error. */
const ROOM_BELOW = 40;

/** The props of a scroll view with fields in it. When the keyboard shrinks it, iOS would leave the field out of view. */
export function useFormScroll() {
  const ref = useRef<ScrollView>(null);
  function onLayout({ currentTarget: scroller }: LayoutChangeEvent) {
    const field =
      Platform.OS === 'ios' && TextInput.State.currentlyFocusedInput();
    if (field && scroller.contains(field)) {
      const frame = scroller.getBoundingClientRect();
      const { top, bottom } = field.getBoundingClientRect();
      const by = Math.min(bottom + ROOM_BELOW - frame.bottom, top - frame.top);
      ref.current?.scrollTo({ y: scroller.scrollTop + Math.max(0, by) });
    }
  }
  return { ref, onLayout, keyboardShouldPersistTaps: 'handled' } as const;
}
