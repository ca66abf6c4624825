import { useWindowDimensions } from 'react-native';
import { useServices } from '../contexts/services';

/** The width, at the usual text size, below which a line holds only a few words. */
const CRAMPED = 240;

/** The window's size. In a browser too, `fontScale` says how far the user has enlarged text. */
export function useWindow() {
  const { width, fontScale } = useWindowDimensions();
  const { remScale = 1 } = useServices();
  return { width, fontScale: fontScale * remScale };
}

/** True for very large text on a phone, where pictures give way to words. */
export function useCramped() {
  const { width, fontScale } = useWindow();
  return width < CRAMPED * fontScale;
}
