import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const readText = (...path: string[]): string => readFileSync(join(...path), 'utf8');

/** Paths from `root`. */
export const filesIn = (root: string, folder: string): string[] =>
  readdirSync(join(root, folder), { recursive: true, encoding: 'utf8' })
    .map((name) => join(folder, name))
    .filter((path) => statSync(join(root, path)).isFile());
