import type { ImportOptions, ImportResult } from './buildPack';
import { extractId } from './extractId';
import { readPbf } from './readPbf';

export async function importExtract(file: string, options: ImportOptions = {}): Promise<ImportResult> {
  const id = await extractId(file);
  options.onProgress?.('Reading the extract');
  const { extract, date } = await readPbf(file);
  // Loaded here so that a server, which only asks for an extract's id, is spared the dictionaries.
  const { buildPackSideBySide } = await import('./buildPack');
  return buildPackSideBySide(extract, { id, date, sample: false }, options);
}
