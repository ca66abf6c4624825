export default function ChordLibraryScreen() {
  return null;
}
