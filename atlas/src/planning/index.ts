export { RouteError } from '../routing';
export { createPlanner, type PlanData, type Planner, type PlanQuestion } from './createPlanner';
export { indexPoints, type PointIndex } from './pointsAlong';
