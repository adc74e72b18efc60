import type { Maneuver } from '@bjnav/core/api';
import { formatDistance } from '@bjnav/core/phrases';
import type { Language } from '@bjnav/core/rules';
import { beijingClock } from '@bjnav/core/time';
import type { IconName } from '@/components/ui';
import type { LiveActivityState } from '@/services/liveActivity';
import { strings } from './strings';
import { type ActiveTrip, isRerouting } from './tripSlice';

/** The one thing that the driver needs now: the next maneuver, or why there is none to give. */
export type Headline = { title: string; text: string } & (
  { maneuver: Maneuver; afterNext: Maneuver | null } | { maneuver: null; icon: IconName | 'busy' }
);

export function headlineOf({ view, replanning, paused }: ActiveTrip, lang: Language): Headline {
  const t = strings[lang];
  if (paused) return { maneuver: null, icon: 'pause-circle-outline', title: t.paused, text: t.pausedHint };
  if (!view.car) return { maneuver: null, icon: 'busy', title: t.locating, text: t.locatingHint };
  if (isRerouting(replanning)) {
    return replanning?.failed
      ? { maneuver: null, icon: 'cloud-offline-outline', title: t.offRoute, text: t.offRouteHint }
      : { maneuver: null, icon: 'busy', title: t.rerouting, text: t.reroutingHint };
  }
  if (view.toStartM !== null) {
    return {
      maneuver: null,
      icon: 'trail-sign-outline',
      title: formatDistance(view.toStartM, lang),
      text: t.goToRoute,
    };
  }
  const distance = formatDistance(view.toNextM, lang);
  const title = view.signal === 'good' ? distance : t.estimate(distance);
  return { maneuver: view.next, afterNext: view.afterNext, title, text: view.next.instruction };
}

export function lockScreenState(trip: ActiveTrip, lang: Language): LiveActivityState {
  const { maneuver, title, text } = headlineOf(trip, lang);
  const t = strings[lang];
  return {
    maneuver: maneuver?.type ?? 'depart',
    distance: title,
    road: maneuver?.road ?? text,
    arrival: trip.pace === null ? `${t.arrival} ${beijingClock(trip.view.arrivalMs)}` : t.simulated,
    progress: trip.view.progress,
  };
}
