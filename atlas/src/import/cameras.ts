import { bearing, toLatLng } from '@bjnav/core/geo';
import { type MappedCamera, RoadFlag, type Tags } from '../pack';
import { memberIds } from './elements';
import type { Extract } from './extract';
import { readRoad, readSpeedKmh } from './roadTags';

const isTrafficCamera = (tags: Tags): boolean =>
  tags.highway === 'speed_camera' ||
  (tags.man_made === 'surveillance' &&
    (tags['surveillance:zone'] === 'traffic' || tags['surveillance:type'] === 'ALPR'));

function enforcedBy({ enforcement, highway }: Tags): MappedCamera['enforces'] {
  if (enforcement === 'traffic_signals') return 'signals';
  return (enforcement ? enforcement.endsWith('speed') : highway === 'speed_camera') ? 'speed' : 'other';
}

/**
 * Cameras mapped as nodes or as enforcement relations. A `direction` in degrees is not used:
 * mappers give it both for the lens and for the traffic.
 */
export function readCameras(extract: Extract): MappedCamera[] {
  const found = new Map<number, { tags: Tags; trafficNodes: number[] }>();
  for (const { id, tags = {} } of extract.taggedNodes.values()) {
    if (isTrafficCamera(tags)) found.set(id, { tags, trafficNodes: [] });
  }

  for (const { refs, tags } of extract.ways.values()) {
    if (!tags?.highway) continue;
    refs.forEach((ref, i) => {
      const camera = found.get(ref);
      const road = camera && readRoad(tags);
      if (!road) return;
      const forwards = refs.slice(Math.max(0, i - 1), i + 2);
      const watched = road.flags & RoadFlag.oneWay ? (road.reversed ? 'backward' : 'forward') : camera.tags.direction;
      if (watched === 'forward') camera.trafficNodes = forwards;
      if (watched === 'backward') camera.trafficNodes = forwards.reverse();
    });
  }

  for (const relation of extract.relations.filter(({ tags }) => tags?.type === 'enforcement')) {
    const from = memberIds(relation, 'node', 'from');
    for (const device of memberIds(relation, 'node', 'device')) {
      const [to = device] = memberIds(relation, 'node', 'to');
      const known = found.get(device);
      const watchesOneWay = from.length === 1 && known?.tags.type !== 'enforcement';
      found.set(device, {
        tags: { ...known?.tags, ...relation.tags },
        trafficNodes: watchesOneWay ? [from[0], to] : [],
      });
    }
  }

  return [...found].flatMap(([id, { tags, trafficNodes }]) => {
    const traffic = extract.verticesOf(trafficNodes).map(toLatLng);
    return extract.verticesOf([id]).map((at) => ({
      id: `n${id}`,
      ...toLatLng(at),
      enforces: enforcedBy(tags),
      maxSpeedKmh: readSpeedKmh(tags.maxspeed) || null,
      direction: traffic.length > 1 ? Math.round(bearing(traffic[0], traffic[traffic.length - 1])) % 360 : null,
    }));
  });
}
