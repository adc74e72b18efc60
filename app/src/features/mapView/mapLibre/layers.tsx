import type { LatLng } from '@bjnav/core/geo';
import { GeoJSONSource, Layer, type LayerProps } from '@maplibre/maplibre-react-native';
import type { Feature } from 'geojson';
import { memo, type ReactElement } from 'react';
import { MARKER_PIXELS_PER_POINT, useColors } from '@/theme';
import { carPicture, markerPicture, type PictureName } from '../pictures';
import type { SceneCar, SceneMarker } from '../scene';
import { useGlidingCar } from '../useGlidingCar';
import { type Figure, type Overlay, overlayData, sameFigures } from './overlays';

export const OverlayLayers = memo(
  function OverlayLayers({ overlay, figures }: { overlay: Overlay; figures: Figure[] }) {
    return (
      <GeoJSONSource id={overlay.id} data={overlayData(overlay, figures)}>
        {overlay.layers(useColors()).map((layer) => (
          <Layer key={layer.id} {...(layer as LayerProps)} />
        ))}
      </GeoJSONSource>
    );
  },
  (before, after) => sameFigures(before.figures, after.figures),
);

const pictureAt = ({ lat, lng }: LatLng, picture: PictureName, heading = 0): Feature => ({
  type: 'Feature',
  properties: { picture, heading },
  geometry: { type: 'Point', coordinates: [lng, lat] },
});

function Pictures({
  id,
  features,
  uprightOn,
}: {
  id: string;
  features: Feature[];
  uprightOn: 'map' | 'viewport';
}): ReactElement {
  return (
    <GeoJSONSource id={id} data={{ type: 'FeatureCollection', features }}>
      <Layer
        id={id}
        type="symbol"
        layout={{
          'icon-image': ['get', 'picture'],
          'icon-size': 1 / MARKER_PIXELS_PER_POINT,
          'icon-rotate': ['get', 'heading'],
          'icon-rotation-alignment': uprightOn,
          'icon-allow-overlap': true,
          'icon-ignore-placement': true,
          'symbol-z-order': 'source',
        }}
      />
    </GeoJSONSource>
  );
}

export const MarkerLayer = memo(function MarkerLayer({ markers }: { markers: readonly SceneMarker[] }) {
  return (
    <Pictures
      id="markers"
      uprightOn="viewport"
      features={markers.map((marker) => pictureAt(marker, markerPicture(marker)))}
    />
  );
});

export function CarLayer({ car }: { car: SceneCar }): ReactElement {
  const shown = useGlidingCar(car);
  return <Pictures id="car" uprightOn="map" features={[pictureAt(shown, carPicture(car), shown.heading ?? 0)]} />;
}
