import type { Route } from '@bjnav/core/api';
import type { Fix } from '@bjnav/core/guidance';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { questionFor } from '@/features/route/question';
import { leavingAt } from '@/features/route/rejudge';
import { checkStart, type StartCheck, stillAnswers } from '@/features/route/startCheck';
import { fetchRoute } from '@/services/api/route';
import type { RoutePlan } from './useRoutePlan';
import { useStartTrip } from './useStartTrip';

type Step = { is: 'idle' | 'checking' } | { is: 'failed'; error: unknown } | ({ is: 'asking' } & StartCheck);

export interface CheckedStart {
  step: Step;
  start: () => void;
  confirm: () => void;
  cancel: () => void;
}

/**
 * Judges the chosen route for leaving this instant from where the car is, then starts it or asks first.
 * Mount it once for each question and choice of roads: unmounting, like leaving the screen, drops a check that is under way.
 */
export function useCheckedStart({ draft, circumstances }: RoutePlan, chosen: Route, fix: Fix | null): CheckedStart {
  const startTrip = useStartTrip();
  const [step, setStep] = useState<Step>({ is: 'idle' });
  const request = useRef<AbortController>(null);

  const cancel = useCallback(() => {
    request.current?.abort();
    setStep({ is: 'idle' });
  }, []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  async function routesForNow(route: Route, signal: AbortSignal): Promise<Route[]> {
    const nowMs = Date.now();
    const question = questionFor({ ...draft, departMs: null }, { ...circumstances, here: fix ?? circumstances.here });
    if (typeof question === 'string' || stillAnswers(route, question, nowMs)) return [leavingAt(route, nowMs)];
    return (await fetchRoute(question, signal)).routes;
  }

  async function check(route: Route, accepted: boolean): Promise<void> {
    request.current?.abort();
    const { signal } = (request.current = new AbortController());
    setStep({ is: 'checking' });
    try {
      const result = checkStart(route, await routesForNow(route, signal), accepted);
      if (signal.aborted) return;
      setStep(result.concern ? { is: 'asking', ...result } : { is: 'idle' });
      if (!result.concern) startTrip({ route: result.route, vehicle: circumstances.vehicle, simulated: false });
    } catch (error) {
      if (!signal.aborted) setStep({ is: 'failed', error });
    }
  }

  return {
    step,
    cancel,
    start: () => void check(chosen, false),
    // The question may have stood on screen for a while, so the answer is checked too.
    confirm: () => void (step.is === 'asking' && check(step.route, true)),
  };
}
