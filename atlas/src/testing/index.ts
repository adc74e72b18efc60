export * from './asciiMap';
export * from './beijingRulebook';
export * from './encodePbf';
