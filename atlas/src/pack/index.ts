export * from './container';
export * from './features';
export * from './mapPack';
export * from './roads';
export * from './strings';
