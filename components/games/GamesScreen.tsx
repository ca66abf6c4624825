export default function GamesScreen() {
  return null;
}
