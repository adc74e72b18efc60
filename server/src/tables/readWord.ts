import { InputError, quoted } from '../inputError';

/** Reduces `Valid From`, `valid_from` and `ＶａｌｉｄＦｒｏｍ` to one spelling. */
export const plainWord = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Makes the look-up from any spelling of a word, or of one of its synonyms, to the word. */
export function wordFinder<Word extends string>(
  synonyms: Readonly<Record<Word, readonly string[]>>,
): (typed: string) => Word | undefined {
  const words = new Map(
    (Object.keys(synonyms) as Word[]).flatMap((word) =>
      [word, ...synonyms[word]].map((spelling) => [plainWord(spelling), word] as const),
    ),
  );
  return (typed) => words.get(plainWord(typed));
}

/** Makes the reader of a value that must be one of a few words. */
export function wordReader<Word extends string>(
  synonyms: Readonly<Record<Word, readonly string[]>>,
): (typed: string) => Word {
  const find = wordFinder(synonyms);
  return (typed) => {
    const word = find(typed);
    if (!word) throw new InputError(`${quoted(typed)} is not one of ${Object.keys(synonyms).join(', ')}.`);
    return word;
  };
}
