import type { ImportResult } from './buildPack';
import { extractId } from './extractId';
import { readPbf } from './readPbf';

export async function importExtract(file: string, onProgress?: (step: string) => void): Promise<ImportResult> {
  const id = await extractId(file);
  onProgress?.('Reading the extract');
  const { extract, date } = await readPbf(file);
  // Loaded here so that a server, which only asks for an extract's id, is spared the dictionaries.
  const { buildPack } = await import('./buildPack');
  return buildPack(extract, { id, date, sample: false }, { onProgress });
}
