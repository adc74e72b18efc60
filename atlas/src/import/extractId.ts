import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { PACK_FORMAT } from '../pack';
import { ImportError } from './importError';

// Beijing's extract is about 35 MB, and all of China's is over 1,000.
const MAX_EXTRACT_MB = 200;

/** The id of the map that this release builds from the file. */
export async function extractId(file: string): Promise<string> {
  const stats = await stat(file).catch(() => null);
  if (!stats?.isFile()) throw new ImportError(`There is no file at ${file}.`);
  if (stats.size === 0) throw new ImportError(`${file} is empty.`);
  if (stats.size > MAX_EXTRACT_MB * 2 ** 20) {
    throw new ImportError(`${file} is over ${MAX_EXTRACT_MB} MB. Use an extract of Beijing alone.`);
  }
  const hash = createHash('sha1').update(String(PACK_FORMAT));
  for await (const chunk of createReadStream(file)) hash.update(chunk as Buffer);
  return hash.digest('hex').slice(0, 12);
}
