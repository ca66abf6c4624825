import type * as z from 'zod/mini';

/** The value in a JSON text, or nothing if it is broken or does not fit the schema. */
export function fromJson<T>(schema: z.ZodMiniType<T>, text: string | null) {
  try {
    return text ? schema.parse(JSON.parse(text)) : undefined;
  } catch {
    return undefined;
  }
}
