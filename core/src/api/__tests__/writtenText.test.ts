import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countCharacters, writtenText } from '../writtenText';

const schema = writtenText({ min: 1, max: 5 });

it.each(['京', '𠮷', 'e\u0301', '🇨🇳', '👍🏽', '👨‍👩‍👧‍👦', '👩🏻‍❤️‍💋‍👨🏼'])('counts %s as one character', (character) => {
  expect(schema.parse(character.repeat(5))).toBe(character.repeat(5));
  expect(schema.safeParse(character.repeat(6)).success).toBe(false);
});

it.each(['', ' \u3000\n', '\u200b', '\u0000', '\ud83d', `a${'\u0301'.repeat(500)}`])(
  'refuses blank or piled-up text %#',
  (text) => {
    expect(schema.safeParse(text).error?.issues).toMatchObject([{ message: 'Use 1 to 5 characters' }]);
  },
);

it('accepts exactly what the counter beside the field shows as within limits, and accepts it again unchanged', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), fc.constantFrom(...' \r\n\0\u200b')) }),
      (text) => {
        const { success, data } = schema.safeParse(text);
        expect(success).toBe(countCharacters(text) >= 1 && countCharacters(text) <= 5);
        if (success) expect(schema.parse(data)).toBe(data);
      },
    ),
  );
});
