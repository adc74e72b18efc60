// Shared by MapLibre in the browser and on Android.
import { TILE_POINTS } from '@bjnav/core/tiles';
import type { LayerSpecification, RasterSourceSpecification, StyleSpecification } from 'maplibre-gl';
import type { TileSource } from '@/hooks/useTiles';
import { type Colors, nightTiles } from '@/theme';

const NIGHT = {
  'raster-brightness-min': nightTiles.lightest,
  'raster-brightness-max': nightTiles.darkest,
  'raster-opacity': nightTiles.opacity,
  'raster-hue-rotate': 180,
  'raster-saturation': nightTiles.saturation,
};

const rasterSource = ({ url, minZoom, maxZoom, bounds }: TileSource): RasterSourceSpecification => ({
  type: 'raster',
  tiles: [url],
  tileSize: TILE_POINTS,
  minzoom: minZoom,
  maxzoom: maxZoom,
  ...(bounds && { bounds: [bounds.west, bounds.south, bounds.east, bounds.north] }),
});

export const baseStyle = (tiles: TileSource[], colors: Colors): StyleSpecification => ({
  version: 8,
  sources: Object.fromEntries(tiles.map((source, index) => [`tiles-${index}`, rasterSource(source)])),
  layers: [
    { id: 'ground', type: 'background', paint: { 'background-color': colors.map.ground } },
    ...tiles.map((_, index): LayerSpecification => ({
      id: `tiles-${index}`,
      source: `tiles-${index}`,
      type: 'raster',
      paint: { 'raster-fade-duration': 0, ...(colors.dark && NIGHT) },
    })),
  ],
});
