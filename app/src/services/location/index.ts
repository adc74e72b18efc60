export { CAN_OPEN_SETTINGS } from './access';
export * from './location';
export type { LocationAccess } from './types';
