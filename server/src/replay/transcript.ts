import type { GuidanceEvent, GuidanceStep } from '@bjnav/core/guidance';
import { formatDistance } from '@bjnav/core/phrases';
import { beijingIso } from '@bjnav/core/time';

const CAUSES = {
  away: 'more than 50 m from the line',
  elsewhere: 'on another part of the line',
  wrongWay: 'going the wrong way',
  beside: 'on the road alongside',
};

const toTenths = (_key: string, value: unknown): unknown =>
  typeof value === 'number' ? Math.round(value * 10) / 10 : value;

export function* jsonLines(steps: Iterable<GuidanceStep>): Generator<string> {
  for (const { state, events } of steps) {
    for (const event of events) yield JSON.stringify({ t: new Date(state.atMs).toISOString(), ...event }, toTenths);
  }
}

function wordsFor(event: GuidanceEvent): string | null {
  switch (event.type) {
    case 'progress':
      return null;
    case 'prompt':
      return JSON.stringify(event.text);
    case 'offRoute':
      return `Off the route: ${CAUSES[event.cause]}. The app would ask for a new one.`;
    case 'rejoined':
      return 'Back on the route.';
    case 'banAhead':
      return 'The route is no longer known to be lawful. The app would ask for a new one.';
    case 'arrived':
      return 'Arrived.';
  }
}

export function* plainLines(steps: Iterable<GuidanceStep>): Generator<string> {
  let ending: string | null = null;
  for (const { state, events } of steps) {
    for (const words of events.flatMap((event) => wordsFor(event) ?? [])) {
      yield `${beijingIso(state.atMs).slice(11, 19)} ${formatDistance(state.traveledM, 'en').padStart(8)}  ${words}`;
    }
    if (state.phase === 'arrived') return;
    ending = state.phase === 'approaching' ? 'without reaching the route' : 'before the arrival';
  }
  yield `The trace ends ${ending}.`;
}
