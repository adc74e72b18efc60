import type { Route, RouteReply } from '@bjnav/core/api';
import { measureLine } from '@bjnav/core/geo';
import { findCloseCall, judgeTrip, type Trip } from '@bjnav/core/rules';
import { beijingIso, MINUTE_MS } from '@bjnav/core/time';

/** How far a departure may move before the server's choice of roads and its driving times are out of date. */
export const PLAN_LIFE_MS = 5 * MINUTE_MS;

export const departureMs = (route: Route): number => Date.parse(route.departAt);
export const arrivalMs = (route: Route): number => departureMs(route) + route.durationS * 1000;

export function tripOf(route: Route, departMs = departureMs(route)): Trip {
  const { stretches, schedule, polyline, timesS } = route;
  return { stretches, schedule, timeline: { departMs, timesS, alongM: measureLine(polyline).alongM } };
}

/** The same line, judged on the phone for a slightly different departure. Its doubts all stay. */
export function leavingAt(route: Route, departMs: number): Route {
  const shiftMs = departMs - departureMs(route);
  const trip = tripOf(route, departMs);
  const judgement = judgeTrip(trip, route.doubts);
  const pointIds = route.restrictionIds.filter((id) => !route.violations.some(({ ruleId }) => ruleId === id));
  return {
    ...route,
    ...judgement,
    departAt: beijingIso(departMs),
    closeCall: judgement.verdict === 'restricted' ? null : findCloseCall(trip),
    restrictionIds: [...new Set(judgement.violations.map(({ ruleId }) => ruleId)), ...pointIds],
    points: route.points.map((point) => ({ ...point, passAt: beijingIso(Date.parse(point.passAt) + shiftMs) })),
  };
}

/** A reply to "leave now" as it stands a little later, or null once it is too old or the clock has been set back. */
export function replyAsOf(reply: RouteReply, nowMs: number): RouteReply | null {
  const ageMs = nowMs - departureMs(reply.routes[0]);
  // `nowMs` is a whole minute, so a new reply may be ahead of it by less than one.
  if (ageMs > PLAN_LIFE_MS || ageMs < -MINUTE_MS) return null;
  if (ageMs <= 0) return reply;
  const { routes, clearFrom, stationOption } = reply;
  const toStation = stationOption && { ...stationOption, route: leavingAt(stationOption.route, nowMs) };
  return {
    ...reply,
    routes: routes.map((route) => leavingAt(route, nowMs)),
    clearFrom: clearFrom !== null && Date.parse(clearFrom) > nowMs ? clearFrom : null,
    stationOption: toStation?.route.verdict === 'restricted' ? null : toStation,
  };
}

/** Finds a route again among those of a later reply, whose ids are new. */
export function sameWayAs(route: Route, among: readonly Route[]): Route | undefined {
  const gapM = (other: Route): number => Math.abs(other.distanceM - route.distanceM);
  return among.filter(({ via }) => via.join() === route.via.join()).sort((a, b) => gapM(a) - gapM(b))[0];
}
