import type { Vertex } from '@bjnav/core/geo';
import type { FeatureCollection } from 'geojson';
import type { FillLayerSpecification, LineLayerSpecification } from 'maplibre-gl';
import { type Colors, zoneFade } from '@/theme';
import { LINE_ROLES, lineStrokes, type Stroke, ZONE_TONES, zoneLook } from '../looks';
import type { MapScene } from '../scene';

export interface Figure {
  id: string;
  vertices: readonly Vertex[];
}

/** One GeoJSON source with the layers that draw it. */
export interface Overlay {
  id: string;
  geometry: 'Polygon' | 'MultiLineString';
  figuresIn(scene: MapScene): Figure[];
  layers(colors: Colors): (FillLayerSpecification | LineLayerSpecification)[];
}

/** A source is sent whole. Short lines have sources of their own, so one that grows each second costs little. */
const LONG_LINE_VERTICES = 32;

const strokeLayer = (source: string, { color, width, dashes }: Stroke, index: number): LineLayerSpecification => ({
  id: `${source}-${index}`,
  source,
  type: 'line',
  layout: { 'line-cap': dashes ? 'butt' : 'round', 'line-join': 'round' },
  paint: { 'line-color': color, 'line-width': width, ...(dashes && { 'line-dasharray': [...dashes] }) },
});

const zoneOverlays = ZONE_TONES.map((tone): Overlay => ({
  id: tone,
  geometry: 'Polygon',
  figuresIn: ({ zones }) =>
    zones.filter((zone) => zone.tone === tone).map(({ id, outline }) => ({ id, vertices: outline })),
  layers(colors) {
    const { fill, outline } = zoneLook(tone, colors);
    return [
      {
        id: tone,
        source: tone,
        type: 'fill',
        paint: {
          'fill-color': fill,
          'fill-antialias': false,
          'fill-opacity': [
            'interpolate',
            ['linear'],
            ['zoom'],
            zoneFade.fromZoom,
            1,
            zoneFade.toZoom,
            zoneFade.opacity,
          ],
        },
      },
      strokeLayer(tone, outline, 0),
    ];
  },
}));

const lineOverlays = LINE_ROLES.flatMap((role) =>
  [true, false].map((long): Overlay => {
    const id = `${role}-${long ? 'long' : 'short'}`;
    return {
      id,
      geometry: 'MultiLineString',
      figuresIn: ({ lines }) =>
        lines.filter((line) => line.role === role && line.vertices.length >= LONG_LINE_VERTICES === long),
      layers: (colors) => lineStrokes(role, colors).map((stroke, index) => strokeLayer(id, stroke, index)),
    };
  }),
);

/** From the bottom up. */
export const OVERLAYS = [...zoneOverlays, ...lineOverlays];

export const sameFigures = (a: Figure[], b: Figure[]): boolean =>
  a.length === b.length && a.every(({ id, vertices }, index) => id === b[index].id && vertices === b[index].vertices);

export const overlayData = ({ geometry }: Overlay, figures: Figure[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features: figures.map(({ id, vertices }) => ({
    type: 'Feature',
    properties: { id },
    geometry: { type: geometry, coordinates: [vertices.map(([lat, lng]) => [lng, lat])] },
  })),
});
