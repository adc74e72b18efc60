export * from './line';
export * from './point';
export * from './readLatLng';
export * from './series';
