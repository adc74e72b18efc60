export * from './findEntries';
export * from './nearestMainRoad';
