/** Keeps a pure function's latest answers, which callers must not change. */
export function remember<Answer>(
  capacity: number,
  work: (question: string) => Answer,
) {
  const answers = new Map<string, Answer>();
  return (question: string) => {
    if (!answers.has(question)) {
      if (answers.size >= capacity) {
        const [oldest] = answers.keys();
        answers.delete(oldest);
      }
      answers.set(question, work(question));
    }
    return answers.get(question) as Answer;
  };
}
