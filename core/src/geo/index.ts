export * from './line';
export * from './point';
export * from './series';
