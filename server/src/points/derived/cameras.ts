import type { MappedCamera, MapPack } from '@bjnav/atlas/pack';
import type { Bilingual } from '@bjnav/core/rules';
import type { PointDraft } from '../draft';
import { derivedPoint } from './derivedPoint';
import { asSample } from './samples';

const TITLES: Record<MappedCamera['enforces'], Bilingual> = {
  speed: { zh: '测速摄像头', en: 'Speed camera' },
  signals: { zh: '闯红灯摄像头', en: 'Red-light camera' },
  other: { zh: '交通摄像头', en: 'Traffic camera' },
};

function cameraPoint(camera: MappedCamera): PointDraft {
  const { id, enforces, maxSpeedKmh, direction } = camera;
  const text = {
    zh: `${maxSpeedKmh ? `限速 ${maxSpeedKmh} 公里/小时。` : ''}位置来自 OpenStreetMap，可能已有变动。`,
    en: `${maxSpeedKmh ? `The limit is ${maxSpeedKmh} km/h. ` : ''}From OpenStreetMap; it may have changed since.`,
  };
  return derivedPoint({ source: 'osm', kind: 'camera', key: id, title: TITLES[enforces], text, at: camera, direction });
}

export function mappedCameras({ cameras, info }: MapPack): PointDraft[] {
  const points = cameras.map(cameraPoint);
  return info.sample ? points.map(asSample) : points;
}
