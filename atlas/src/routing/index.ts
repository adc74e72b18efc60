export { measurePath, type Path } from './path';
export { covering, eastM, northM } from './plane';
export { RouteError } from './routeError';
export { Router, SAME_PLACE_M, type SnappedEnds } from './router';
export { type Departure, timePath } from './timePath';
export { CLOSED, type Weights } from './weights';
export type { Region } from './zoneTables';
