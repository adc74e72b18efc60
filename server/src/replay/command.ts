import { prepareCourse, replayFixes } from '@bjnav/core/guidance';
import { locating } from '../inputError';
import { readTextFile } from '../tables/readTextFile';
import { readRouteFile } from './readRouteFile';
import { readTrace } from './readTrace';
import { jsonLines, plainLines } from './transcript';

export interface ReplayOptions {
  routeFile: string;
  traceFile: string;
  json?: boolean;
}

export function runReplay({ routeFile, traceFile, json }: ReplayOptions): void {
  const [routeText, traceText] = [readTextFile(routeFile), readTextFile(traceFile)];
  const fixes = locating(traceFile, () => readTrace(traceText));
  const route = locating(routeFile, () => readRouteFile(routeText, fixes[0].atMs));
  const steps = replayFixes(prepareCourse(route), fixes);
  console.log([...(json ? jsonLines(steps) : plainLines(steps))].join('\n'));
}
