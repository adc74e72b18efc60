import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { HOUR_MS } from '@bjnav/core/time';

const UNFINISHED = '.unfinished';

/** A killed process leaves its file behind. A recent one may belong to a server that is still at work. */
async function removeAbandoned(folder: string): Promise<void> {
  for (const name of (await readdir(folder)).filter((entry) => entry.endsWith(UNFINISHED))) {
    const stats = await stat(join(folder, name)).catch(() => null);
    if (stats && stats.mtimeMs < Date.now() - HOUR_MS) await rm(join(folder, name), { force: true });
  }
}

/** Has `write` fill a new file, and puts that in the place of `path` only once it is whole and on the disk. */
export async function replaceFile(path: string, write: (unfinishedPath: string) => Promise<void>): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await removeAbandoned(dirname(path));
  const unfinished = `${path}.${randomUUID()}${UNFINISHED}`;
  try {
    await write(unfinished);
    const file = await open(unfinished, 'r+');
    await file.sync().finally(() => file.close());
    await rename(unfinished, path);
  } finally {
    await rm(unfinished, { force: true });
  }
}
