/** "Sound is off", under the header of a screen that plays. */
export function SoundBanner() {
  return null;
}
