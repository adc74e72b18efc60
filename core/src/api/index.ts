export * from './common';
export * from './maneuver';
export * from './map';
export * from './places';
export * from './points';
export * from './route';
export * from './routeQuery';
export * from './vehicles';
