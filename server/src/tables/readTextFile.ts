import { readFileSync, statSync } from 'node:fs';
import { InputError, quoted } from '../inputError';

const MAX_MEGABYTES = 20;

export function readTextFile(path: string, encoding = 'utf-8'): string {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new InputError(`There is no file at ${path}.`);
  if (!stats.isFile()) throw new InputError(`${path} is not a file.`);
  if (stats.size > MAX_MEGABYTES * 2 ** 20)
    throw new InputError(`${path} is larger than the limit of ${MAX_MEGABYTES} MB.`);
  const bytes = readFileSync(path);
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (error) {
    if (error instanceof RangeError) throw new InputError(`${quoted(encoding)} is not an encoding. Try utf-8 or gbk.`);
    throw new InputError(`${path} is not ${encoding.toUpperCase()} text. Save it as UTF-8 ("CSV UTF-8" in Excel).`);
  }
}
