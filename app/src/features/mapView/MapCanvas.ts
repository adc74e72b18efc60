export { PlatformMap as MapCanvas } from './platformMap/PlatformMap';
