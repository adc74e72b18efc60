export * from './drawnRoute';
export * from './drive';
export * from './restrictions';
