export * from './colors';
export * from './makeStyles';
export * from './map';
export * from './metrics';
export { textScale } from './textUnits';
export * from './typography';
