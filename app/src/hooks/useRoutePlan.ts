import { type RouteQuestion, routeQueryString, type RouteReply, type Vehicle } from '@bjnav/core/api';
import { distanceM } from '@bjnav/core/geo';
import type { Fix } from '@bjnav/core/guidance';
import { MINUTE_MS } from '@bjnav/core/time';
import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';
import { useAppSelector } from '@/app/hooks';
import { type Circumstances, type Gap, questionFor } from '@/features/route/question';
import { PLAN_LIFE_MS, replyAsOf } from '@/features/route/rejudge';
import { type RouteState, selectTripDraft } from '@/features/route/routeSlice';
import { useLanguage } from '@/i18n';
import { routeApi } from '@/services/api/route';
import { useAppActive } from './useAppActive';
import { useChosenCar } from './useChosenCar';
import { useNow } from './useNow';

const REPLAN_AFTER_M = 200;
const REFRESH_AFTER_MS = { now: MINUTE_MS / 2, later: 15 * MINUTE_MS };

export interface RoutePlan {
  draft: RouteState;
  circumstances: Circumstances;
  car: Vehicle | null;
  /** Changes whenever the question does. */
  key: string;
  gap: Gap | null;
  /** The answer to the present question and to no other. */
  reply: RouteReply | null;
  error: unknown;
  retry: () => void;
}

/** The driver's position, held still until it has moved far enough to be another trip. */
function useSettled(fix: Fix | null, live: boolean): Fix | null {
  const [settled, setSettled] = useState(fix);
  const moved = fix && settled ? distanceM(fix, settled) > REPLAN_AFTER_M : fix !== settled;
  if (live && moved) setSettled(fix);
  return settled;
}

/** Plans the drafted trip. A plan for now is judged again and refreshed every minute that it stays on screen. */
export function useRoutePlan(fix: Fix | null): RoutePlan {
  const draft = useAppSelector(selectTripDraft);
  const { car, traits } = useChosenCar();
  const nowMs = useNow();
  const focused = useIsFocused();
  const live = useAppActive() && focused;
  const circumstances = { here: useSettled(fix, live), vehicle: traits, lang: useLanguage(), nowMs };

  const asked = questionFor(draft, circumstances);
  const [question, gap]: [RouteQuestion, null] | [null, Gap] =
    typeof asked === 'string' ? [null, asked] : [asked, null];
  // `currentData`, unlike `data`, is never the reply to an earlier question.
  const {
    currentData,
    fulfilledTimeStamp = nowMs,
    error,
    isFetching,
    refetch,
  } = routeApi.useRouteQuery(question ?? skipToken, {
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
  });

  const leavingNow = question !== null && question.departMs === undefined;
  const ageMs = nowMs - fulfilledTimeStamp;
  const clockSetBack = ageMs < -MINUTE_MS;
  const due = live && !!question && (clockSetBack || ageMs > REFRESH_AFTER_MS[leavingNow ? 'now' : 'later']);
  useEffect(() => {
    if (due) void refetch();
  }, [due, nowMs, refetch]);

  const reply = useMemo(() => {
    if (currentData && leavingNow) return replyAsOf(currentData, nowMs);
    // A special day may have been announced since.
    return ageMs > REFRESH_AFTER_MS.later + PLAN_LIFE_MS ? null : currentData;
  }, [currentData, leavingNow, nowMs, ageMs]);
  return {
    draft,
    circumstances,
    car,
    gap,
    key: question ? routeQueryString(question) : gap,
    reply: (question && reply) ?? null,
    error: isFetching ? undefined : error,
    retry: refetch,
  };
}
