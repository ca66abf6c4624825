export interface Message {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface Question {
  messages: Message[];
  /** The JSON Schema of the reply, and a name for it. */
  schema: object;
  name: string;
}

/** Gives the reply's text, or null if the model refuses. Rejects if there is no reply. */
export type Model = (question: Question) => Promise<string | null>;

export interface AiParts {
  /** Without it, AI is unavailable. */
  model?: Model;
}
