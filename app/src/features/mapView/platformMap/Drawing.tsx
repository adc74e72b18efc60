import type { Vertex } from '@bjnav/core/geo';
import { memo, type ReactElement } from 'react';
import { type LatLng as Coordinate, Polygon, Polyline } from 'react-native-maps';
import { useColors } from '@/theme';
import type { MapScene } from '../scene';
import { type Coat, coatsOf } from './coats';
import { UNITS_PER_DASH_POINT } from './provider';

const coordinatesOf = (vertices: readonly Vertex[]): Coordinate[] =>
  vertices.map(([latitude, longitude]) => ({ latitude, longitude }));

const Painted = memo(function Painted({
  vertices,
  color,
  width,
  dashes,
  level,
}: Omit<Coat, 'key'> & { level: number }) {
  const coordinates = coordinatesOf(vertices);
  if (!width)
    return <Polygon coordinates={coordinates} fillColor={color} strokeColor={color} strokeWidth={0} zIndex={level} />;
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap={dashes ? 'butt' : 'round'}
      lineJoin="round"
      lineDashPattern={dashes?.map((length) => length * width * UNITS_PER_DASH_POINT)}
      zIndex={level}
    />
  );
});

export function Drawing({ scene }: { scene: MapScene }): ReactElement[] {
  return coatsOf(scene, useColors()).map(({ key, ...coat }, level) => <Painted key={key} {...coat} level={level} />);
}
