import { readFileSync } from 'node:fs';
import { InputError } from '../inputError';
import { checkInputFile } from './checkInputFile';

const MAX_MEGABYTES = 20;

export function readTextFile(path: string, encoding = 'utf-8'): string {
  if (checkInputFile(path).size > MAX_MEGABYTES * 2 ** 20) {
    throw new InputError(`${path} is larger than the limit of ${MAX_MEGABYTES} MB.`);
  }
  const bytes = readFileSync(path);
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new InputError(`${path} is not ${encoding.toUpperCase()} text. Save it as UTF-8.`);
  }
}
