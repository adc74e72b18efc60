import type { Route } from '@bjnav/core/api';
import { useMemo, useState } from 'react';
import type { RoutePlan } from '@/hooks/useRoutePlan';
import { useRulebook } from '@/hooks/useRulebook';
import { sameWayAs } from './rejudge';
import { type RouteItem, routeItems } from './routeItems';
import { type RouteStep, routeSteps } from './routeSteps';

/** Something along the route that a tap shows on the map. */
export type Spot = RouteItem | RouteStep;

export interface RouteChoice {
  route: Route | undefined;
  items: RouteItem[];
  steps: RouteStep[];
  spot: Spot | undefined;
  detailsOpen: boolean;
  choose: (routeId: string) => void;
  showSpot: (id: string | undefined) => void;
  openDetails: (open: boolean) => void;
}

interface Looking {
  key: string;
  route?: Route;
  spotId?: string;
  detailsOpen?: boolean;
}

/** What the driver is looking at within a plan. It outlasts a refresh, and starts over with a new question. */
export function useRouteChoice({ key, reply, circumstances: { vehicle, lang, nowMs } }: RoutePlan): RouteChoice {
  const { rulebook } = useRulebook();
  const [looking, setLooking] = useState<Looking>({ key });
  if (looking.key !== key) setLooking({ key });

  const routes = reply?.routes;
  const route = useMemo(
    () => routes && ((looking.route && sameWayAs(looking.route, routes)) ?? routes[0]),
    [routes, looking.route],
  );
  const items = useMemo(
    () => (route ? routeItems(route, { rulebook, vehicle, lang, nowMs }) : []),
    [route, rulebook, vehicle, lang, nowMs],
  );
  const steps = useMemo(() => (route ? routeSteps(route, lang) : []), [route, lang]);
  return {
    route,
    items,
    steps,
    spot: [...items, ...steps].find(({ id }) => id === looking.spotId),
    detailsOpen: !!route && !!looking.detailsOpen,
    choose(routeId) {
      const picked = routes?.find(({ id }) => id === routeId);
      if (picked) setLooking({ ...looking, route: picked, spotId: undefined });
    },
    showSpot: (spotId) => setLooking({ ...looking, spotId, detailsOpen: false }),
    openDetails: (detailsOpen) => setLooking({ ...looking, spotId: undefined, detailsOpen }),
  };
}
