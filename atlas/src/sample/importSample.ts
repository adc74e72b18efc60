import { buildPack, type ImportResult } from '../import/buildPack';
import { Extract } from '../import/extract';
import { SAMPLE_MAP_ID } from '../pack';
import { sampleElements } from './sampleElements';

export const importSample = (): ImportResult =>
  buildPack(Extract.of(sampleElements()), { id: SAMPLE_MAP_ID, date: null, sample: true });
