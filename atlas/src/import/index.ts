export type { ImportResult } from './buildPack';
export type { OsmElement } from './elements';
export { extractId } from './extractId';
export { ImportError } from './importError';
export { importExtract } from './importExtract';
