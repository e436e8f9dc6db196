import type * as z from 'zod';

/** Returns null if `text` is null, is not JSON or does not match `schema`. */
export function parseJson<Output>(schema: z.ZodType<Output>, text: string | null): Output | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
