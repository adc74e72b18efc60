import type { MapReply, PlaceResult, PointsReply, RestrictionPoint, RouteReply } from '@bjnav/core/api';
import { at, drawnRoute } from '@bjnav/core/testing';
import rules from '../../../../rules/beijing.json';
import type { Endpoints, PublicCall } from './endpoint';

const STAMP = '2026-01-01T00:00:00.000Z';

export const FIXED_POINT: RestrictionPoint = {
  ...at(30, 500),
  id: 'sample:camera',
  kind: 'camera',
  title: '测速摄像头（示例）',
  titleEn: 'Speed camera (sample)',
  rule: '限速 60 公里/小时。',
  ruleEn: 'The limit is 60 km/h.',
  activeHours: null,
  appliesTo: [],
  validFrom: '2026-01-01',
  validTo: null,
  updatedAt: STAMP,
  source: 'sample',
  ruleId: null,
  direction: null,
};

const PLACE: PlaceResult = { ...at(700, 900), id: 'wangfujing', name: '王府井', address: '东城区' };

const ROUTE = drawnRoute('0,0 0,900 700,900');

/** Reference data, search and routing give the same records whatever is asked. */
export const fixedEndpoints: Endpoints<PublicCall> = {
  'GET /health': () => ({}),
  'GET /map': (): MapReply => ({
    ...ROUTE.map,
    bounds: { south: 39.4, west: 115.4, north: 41.1, east: 117.5 },
    tilePath: '/tiles/{z}/{x}/{y}',
    shapes: [],
    missingFacts: [],
  }),
  'GET /rotation': () => rules,
  'GET /points': ({ query }): PointsReply => {
    const complete = !query.has('since');
    return { points: complete ? [FIXED_POINT] : [], deletedIds: [], cursor: STAMP, complete };
  },
  'GET /places': () => ({ places: [PLACE] }),
  'GET /route': (): RouteReply => ({ routes: [ROUTE], clearFrom: null, stationOption: null, permitAdvice: null }),
};
