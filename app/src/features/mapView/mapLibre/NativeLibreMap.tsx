import type { LatLng } from '@bjnav/core/geo';
import {
  Camera,
  type CameraRef,
  Images,
  Map as LibreMap,
  Marker,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { type ReactElement, useRef, useState } from 'react';
import { useColors } from '@/theme';
import type { CanvasProps } from '../canvas';
import { PICTURES } from '../pictures';
import { type Pose, viewportOf } from '../pose';
import { RoadSign, SIGN_PLACES } from '../RoadSign';
import { type Motion, useCamera } from '../useCamera';
import { MAX_ZOOM, MIN_ZOOM, type Viewport } from '../viewport';
import { CarLayer, MarkerLayer, OverlayLayers } from './layers';
import { OVERLAYS } from './overlays';
import { baseStyle } from './style';

const toPlace = ([lng, lat]: [number, number]): LatLng => ({ lat, lng });

/** MapLibre has its own way to name a file inside the APK. */
const asAsset = (url: string): string => url.replace(/^jar:.*!\/assets\//, 'asset://');

/** The state's own `center` is the middle of the padded view, not of the whole one. */
const toViewport = ({ bounds: [west, south, east, north], zoom, bearing }: ViewState): Viewport => ({
  center: toPlace([(west + east) / 2, (south + north) / 2]),
  zoom,
  heading: bearing,
});

function StyledMap({ mapStyle, ...props }: CanvasProps & { mapStyle: string }): ReactElement {
  const { scene, viewport, onRest, onTap, onLongPress } = props;
  const camera = useRef<CameraRef>(null);
  const [ready, setReady] = useState(false);
  const [{ center, zoom, heading }] = useState(viewport);

  function move(pose: Pose, { durationMs, linear }: Motion): void {
    camera.current?.easeTo({
      center: [pose.focus.lng, pose.focus.lat],
      zoom: pose.zoom,
      bearing: pose.heading,
      padding: pose.padding,
      duration: Math.round(durationMs),
      easing: linear ? 'linear' : 'ease',
    });
    // While following, each move may begin before the last has ended, and then the map never reports a rest.
    onRest(viewportOf(pose));
  }
  const movedByHand = useCamera(props, ready ? move : null);

  return (
    <LibreMap
      mapStyle={mapStyle}
      // A surface view shows through the screens that slide over it.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setReady(true)}
      // `userInteraction` is also true of some animations.
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && !nativeEvent.animated && movedByHand()}
      onRegionDidChange={({ nativeEvent }) => onRest(toViewport(nativeEvent))}
      onPress={({ nativeEvent }) => onTap(toPlace(nativeEvent.lngLat))}
      onLongPress={({ nativeEvent }) => onLongPress?.(toPlace(nativeEvent.lngLat))}
    >
      <Camera
        ref={camera}
        initialViewState={{ center: [center.lng, center.lat], zoom, bearing: heading }}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      <Images images={PICTURES} />
      {OVERLAYS.map((overlay) => (
        <OverlayLayers key={overlay.id} overlay={overlay} figures={overlay.figuresIn(scene)} />
      ))}
      <MarkerLayer markers={scene.markers} />
      {scene.car && <CarLayer car={scene.car} />}
      {scene.sign && (
        <Marker lngLat={[scene.sign.lng, scene.sign.lat]} {...SIGN_PLACES[scene.sign.side]}>
          <RoadSign sign={scene.sign} />
        </Marker>
      )}
    </LibreMap>
  );
}

/** For Android without Google's key or services. */
export function NativeLibreMap(props: CanvasProps): ReactElement {
  const tiles = props.tiles.map((source) => ({ ...source, url: asAsset(source.url) }));
  const mapStyle = JSON.stringify(baseStyle(tiles, useColors()));
  // Given a new style, as at dusk, the library adds our layers back in any order, and blue could cover red.
  return <StyledMap key={mapStyle} {...props} mapStyle={mapStyle} />;
}
