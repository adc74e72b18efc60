import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export interface DiskCache {
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): Promise<void>;
}

/** A folder of at most `capacity` files, from which the least recently used go first. */
export async function openDiskCache(dir: string, capacity: number): Promise<DiskCache> {
  await mkdir(dir, { recursive: true });
  const oldestFirst = new Set(await readdir(dir));
  return {
    async read(name) {
      if (!oldestFirst.delete(name)) return null;
      oldestFirst.add(name);
      // Another server on the same folder may have evicted it, and a power cut may have left it empty.
      const bytes = await readFile(join(dir, name)).catch(() => null);
      return bytes?.length ? bytes : null;
    },
    async write(name, bytes) {
      const draft = join(dir, randomUUID());
      try {
        await writeFile(draft, bytes);
        await rename(draft, join(dir, name));
      } catch (error) {
        await rm(draft, { force: true });
        throw error;
      }
      if (oldestFirst.add(name).size <= capacity) return;
      const [oldest] = oldestFirst;
      oldestFirst.delete(oldest);
      await rm(join(dir, oldest), { force: true });
    },
  };
}
