import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

function filesUnder(path: string): string[] {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path))
    .filter((name) => !name.startsWith('__'))
    .flatMap((name) => filesUnder(join(path, name)));
}

interface Inputs {
  /** From the root. */
  paths: string[];
  settings?: string;
}

/** Runs `build` unless `outDir` was last built from the same inputs. */
export async function buildIfStale(
  outDir: string,
  { paths, settings = '' }: Inputs,
  build: () => Promise<unknown>,
): Promise<void> {
  const hash = createHash('sha1').update(settings);
  for (const file of paths.flatMap(filesUnder)) hash.update(file).update(readFileSync(join(ROOT, file)));
  const digest = hash.digest('hex');
  const stamp = join(outDir, '.built-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await build();
  writeFileSync(stamp, digest);
}
