export { SAMPLE_MAP_ID } from '../pack';
export { importSample } from './importSample';
export { sampleElements } from './sampleElements';
