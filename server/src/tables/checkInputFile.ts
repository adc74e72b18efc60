import { type Stats, statSync } from 'node:fs';
import { InputError } from '../inputError';

/** Refuses a path that is missing, or is a folder or a device. */
export function checkInputFile(path: string): Stats {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new InputError(`There is no file at ${path}.`);
  if (!stats.isFile()) throw new InputError(`${path} is not a file.`);
  return stats;
}
