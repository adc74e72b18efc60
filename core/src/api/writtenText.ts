import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export interface TextLimits {
  min: number;
  max: number;
}

// The longest emoji take 15 code units. Only piles of combining marks take more.
const MAX_UNITS_PER_CHARACTER = 16;

const tidy = (text: string): string =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(/(?![\n\t])[\p{Cc}\p{Cs}\u200b\u202a-\u202e\u2066-\u2069]/gu, '')
    .trim();

/** Counts as people do: a family emoji, a flag or 𠮷 is one character, and space round the text is none. */
export const countCharacters = (text: string): number => countGraphemes(tidy(text));

/** Free text, without the control characters that a database refuses or that reorder what is shown beside it. */
export function writtenText({ min, max }: TextLimits): z.ZodString {
  const error = `Use ${min} to ${max} characters`;
  return z
    .string()
    .max(max * MAX_UNITS_PER_CHARACTER, { error, abort: true })
    .overwrite(tidy)
    .refine((text) => {
      const count = countGraphemes(text);
      return count >= min && count <= max;
    }, error);
}
