import type { z } from 'zod';
import { InputError } from '../inputError';

const FAULTS_SHOWN = 10;
/** Far above any real file. Checking millions of tiny values would take gigabytes. */
const MAX_VALUES = 1_000_000;

function parseJson(text: string): unknown {
  if (text.split(/[,[{]/, MAX_VALUES).length === MAX_VALUES) {
    throw new InputError(`The file holds more than the limit of ${MAX_VALUES} values.`);
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    const lineAt = (_match: string, position: string): string =>
      `on line ${text.slice(0, Number(position)).split('\n').length}`;
    const reason = (error as SyntaxError).message.replace(/(?:in JSON )?at position (\d+).*/, lineAt);
    throw new InputError(`The file is not valid JSON: ${reason.replace(/\p{Cc}+/gu, ' ')}.`);
  }
}

/** `calendar, rotation, row 3, tails`. Rows are counted from 1, as a person counts them. */
const placeOf = (path: readonly PropertyKey[]): string =>
  path.map((step) => (typeof step === 'number' ? `row ${step + 1}` : String(step))).join(', ');

/** Checks a value against a schema, naming the place of each fault. */
export function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const faults = result.error.issues.slice(0, FAULTS_SHOWN);
  throw new InputError(
    faults.map(({ path, message }) => (path.length ? `${placeOf(path)}: ` : '') + message).join('\n  '),
  );
}

export const readJson = <T>(text: string, schema: z.ZodType<T>): T => checked(schema, parseJson(text));
