import { nearestMainRoad } from '@bjnav/atlas/entries';
import type { MapPack } from '@bjnav/atlas/pack';
import type { PointDraft } from '../draft';
import { derivedPoint, type PointFacts } from './derivedPoint';

const SEARCH_RADIUS_M = 3000;

const CAMERA = {
  kind: 'camera',
  title: { zh: '测速摄像头', en: 'Speed camera' },
  text: { zh: '限速 80 公里/小时。', en: 'The limit is 80 km/h.' },
} as const;

const SAMPLES: Omit<PointFacts, 'source'>[] = [
  { ...CAMERA, key: 'camera-east', at: { lat: 39.925, lng: 116.4555 } },
  { ...CAMERA, key: 'camera-north', at: { lat: 39.9865, lng: 116.36 } },
  { ...CAMERA, key: 'camera-south', at: { lat: 39.87, lng: 116.41 } },
  { ...CAMERA, key: 'camera-west', at: { lat: 39.93, lng: 116.304 } },
  {
    key: 'night-works',
    kind: 'restriction',
    title: { zh: '夜间施工', en: 'Night roadworks' },
    text: { zh: '夜间封闭最右侧车道。', en: 'The right lane is closed at night.' },
    at: { lat: 39.94, lng: 116.4835 },
    activeHours: '23:00-05:00',
  },
  {
    key: 'no-trucks',
    kind: 'restriction',
    title: { zh: '货车禁行', en: 'No trucks' },
    text: { zh: '此路段全天禁止货车通行。', en: 'Trucks may not use this stretch at any time.' },
    at: { lat: 39.967, lng: 116.39 },
    appliesTo: ['truck'],
  },
  {
    key: 'event',
    kind: 'notice',
    title: { zh: '奥体中心周边临时交通管制', en: 'Traffic control near the Olympic Sports Centre' },
    text: { zh: '活动期间请绕行。', en: 'Go round the area during the event.' },
    at: { lat: 39.987, lng: 116.395 },
  },
];

/** Says in both its title and its text that the point is invented. */
export const asSample = (point: PointDraft): PointDraft => ({
  ...point,
  id: point.id.replace(point.source, 'sample'),
  source: 'sample',
  title: `${point.title}（示例）`,
  titleEn: `${point.titleEn} (sample)`,
  rule: `示例数据，并非真实信息。${point.rule}`,
  ruleEn: `This is a sample, and is not real. ${point.ruleEn}`,
});

/** The demo's points, moved onto the roads of whichever map is running. */
export const samplePoints = (pack: MapPack): PointDraft[] =>
  SAMPLES.map(({ at, ...facts }) =>
    asSample(derivedPoint({ ...facts, source: 'sample', at: nearestMainRoad(pack, at, SEARCH_RADIUS_M) ?? at })),
  );
