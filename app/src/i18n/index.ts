export * from './catalog';
export * from './commonStrings';
export * from './language';
