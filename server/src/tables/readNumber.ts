import { InputError, quoted } from '../inputError';

/** Reads a decimal with a point or a comma. Our numbers are never large enough to have their thousands marked. */
export function readNumber(typed: string): number {
  const text = typed.normalize('NFKC').trim().replace('−', '-').replace(/[,。]/, '.');
  const value = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(text) ? Number(text) : NaN;
  if (!Number.isFinite(value)) throw new InputError(`${quoted(typed)} is not a number.`);
  return value;
}
