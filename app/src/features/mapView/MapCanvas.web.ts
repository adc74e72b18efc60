export { BrowserMap as MapCanvas } from './browser/BrowserMap';
