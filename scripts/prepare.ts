import { buildServer } from './build/server';
import { buildWeb } from './build/web';

await Promise.all([buildServer(), buildWeb()]);
