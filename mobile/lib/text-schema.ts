import { z } from 'zod';

/** Trimmed text of at most `maxLength` Unicode code points, which is how the server counts. */
export function createTextSchema(maxLength: number): z.ZodString {
  return (
    z
      .string()
      // Pasted text can contain U+0000, which is invisible and which PostgreSQL rejects.
      .overwrite((text) => text.replaceAll('\u0000', '').trim())
      .refine(
        (text) => Array.from(text).length <= maxLength,
        `Use ${maxLength.toLocaleString()} characters or fewer.`,
      )
  );
}
