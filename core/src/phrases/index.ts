export * from './hours';
export * from './measures';
export * from './moments';
export * from './rings';
export * from './statement';
export * from './verdict';
export { brokenRules, type JudgedRoute } from './verdictClauses';
