import { readLatLng } from '@bjnav/core/geo';
import { z } from 'zod';
import { InputError } from '../inputError';
import { readInstant } from '../tables/readDate';

const MAX_FIELD_LENGTH = 200;

/** A parameter that may be left out, or left empty as a form does. */
export const optional = <T extends z.ZodType>(schema: T): z.ZodType<z.output<T> | undefined> =>
  z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();

/** A parameter that one of our readers makes sense of. */
export const readWith = <T>(read: (text: string) => T): z.ZodType<T, string> =>
  z
    .string({ error: ({ input }) => (input === undefined ? 'This is required' : 'Give it once') })
    .max(MAX_FIELD_LENGTH)
    .transform((text, context) => {
      try {
        return read(text);
      } catch (error) {
        if (!(error instanceof InputError)) throw error;
        context.addIssue(error.message);
        return z.NEVER;
      }
    });

export const positionField = readWith((text) => {
  const position = readLatLng(text);
  if (!position) throw new InputError('Use lat,lng, such as 39.9075,116.3913');
  return position;
}).describe('lat,lng');

export const instantField = readWith((text) => {
  // A + that the client did not escape arrives as a space.
  const restored = text.replace(/(:\d\d(?:\.\d+)?) (\d\d(?::?\d\d)?)$/, '$1+$2');
  // A client's zone cannot be guessed, and the wrong hour would give the wrong verdict.
  if (!/:\d\d(\.\d+)?(Z|[+-]\d\d(:?\d\d)?)$/i.test(restored)) {
    throw new InputError('Use an ISO time with an offset, such as 2027-01-06T08:30:00+08:00');
  }
  return readInstant(restored);
}).describe('An ISO time with an offset');
