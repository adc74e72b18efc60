export * from './entryFinder';
export * from './nearestMainRoad';
