import type { RestrictionPoint, Route, RoutePoint } from '../api';
import { CENTRAL_BEIJING } from '../geo';
import type { Closure, ZoneStretch } from '../rules';
import { beijingIso } from '../time';
import { DEPART_MS } from './drawnRoute';

interface Ban extends Pick<ZoneStretch, 'fromM' | 'toM' | 'lastExitM'> {
  /** When it is in force, in seconds from the planned departure. */
  fromS?: number;
  toS?: number;
  certain?: boolean;
  kind?: Closure['kind'];
}

/** The route with a stretch of it in a closed zone. Its verdict is left alone, since guidance judges for itself. */
export function withBan(
  route: Route,
  { fromS = -3600, toS = 36_000, certain = true, kind = 'ban', ...span }: Ban,
): Route {
  const zoneName = { zh: '五环内', en: 'inside the 5th Ring' };
  const closure: Closure = {
    ruleId: 'tail-local',
    kind,
    title: { zh: '尾号限行', en: 'Tail-number restriction' },
    zoneId: 'inside-ring5',
    zoneName,
    boundary: zoneName,
    periods: [{ fromMs: DEPART_MS + 1000 * fromS, toMs: DEPART_MS + 1000 * toS, certain }],
  };
  return {
    ...route,
    stretches: [{ ...span, zoneId: closure.zoneId, certain: true }],
    schedule: { ...route.schedule, closures: [closure] },
  };
}

/** An operator's point that binds everyone at all hours, unless `parts` says otherwise. */
export const restrictionPoint = (id: string, parts: Partial<RestrictionPoint>): RestrictionPoint => ({
  ...CENTRAL_BEIJING,
  id,
  kind: 'restriction',
  title: id,
  rule: '',
  titleEn: null,
  ruleEn: null,
  activeHours: null,
  appliesTo: [],
  validFrom: '2026-01-01',
  validTo: null,
  updatedAt: beijingIso(DEPART_MS),
  source: 'operator',
  ruleId: null,
  direction: null,
  ...parts,
});

type PointSketch = Pick<RestrictionPoint, 'kind' | 'title'> & Pick<RoutePoint, 'alongM'> & Partial<RoutePoint>;

export const routePoint = ({ kind, title, ...rest }: PointSketch): RoutePoint => ({
  point: restrictionPoint(title, { kind, rule: title }),
  gapM: 5,
  passAt: beijingIso(DEPART_MS),
  facesCar: true,
  binds: true,
  ...rest,
});
