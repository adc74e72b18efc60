export * from './createPlaceSearch';
