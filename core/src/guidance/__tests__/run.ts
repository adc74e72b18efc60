import type { Route } from '../../api';
import { DEPART_MS } from '../../testing';
import { type Fix, type GuidanceEvent, prepareCourse, replayFixes, viewGuidance } from '..';

export function run(route: Route, fixes: readonly Fix[]) {
  const course = prepareCourse(route);
  const steps = [...replayFixes(course, fixes)];
  const events = steps.flatMap(({ state, events }) =>
    events.map((event) => ({ ...event, second: (state.atMs - DEPART_MS) / 1000, atM: state.traveledM })),
  );
  const of = <Type extends GuidanceEvent['type']>(type: Type) =>
    events.filter((event): event is Extract<(typeof events)[number], { type: Type }> => event.type === type);
  return {
    of,
    said: (words: string) => of('prompt').filter(({ text }) => text.includes(words)),
    viewAt: (second: number) =>
      viewGuidance(course, steps.findLast(({ state }) => state.atMs <= DEPART_MS + 1000 * second)!.state),
  };
}

/** As a browser or a plain GPX file gives them. */
export const positionsOnly = (fixes: readonly Fix[]): Fix[] =>
  fixes.map((fix) => ({ ...fix, speed: null, heading: null }));
