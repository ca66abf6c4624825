export function guardClosing(wouldLose: () => boolean) {
  const ask = (event: Event) => wouldLose() && event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
