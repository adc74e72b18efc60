import { TILE_PIXELS } from '@bjnav/core/tiles';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { UrlTile } from 'react-native-maps';
import { spacing } from '@/theme';
import type { CanvasProps } from '../canvas';
import { carPicture, markerPicture } from '../pictures';
import { type Pose, viewportOf } from '../pose';
import type { SceneCamera, SceneCar } from '../scene';
import { CAR_IMPORTANCE, importanceOf } from '../thinMarkers';
import { type Motion, useCamera } from '../useCamera';
import { useGlidingCar } from '../useGlidingCar';
import { fromCamera, fromCoordinate, toCamera } from './camera';
import { createCameraDriver } from './createCameraDriver';
import { Drawing } from './Drawing';
import { PictureMarker } from './PictureMarker';
import { zoomLimits } from './provider';
import { SignMarker } from './SignMarker';

function Car({ car, camera, mapHeading }: { car: SceneCar; camera: SceneCamera; mapHeading: number }): ReactElement {
  const shown = useGlidingCar(car);
  // A following map turns with the car.
  const turn = camera.mode === 'follow' ? (car.heading ?? 0) - camera.heading : (shown.heading ?? 0) - mapHeading;
  return <PictureMarker at={shown} picture={carPicture(car)} level={CAR_IMPORTANCE} turn={turn} />;
}

/** Apple's or Google's map, showing only our tiles. Their own map and position dot are shifted in China. */
export function PlatformMap(props: CanvasProps): ReactElement {
  const { scene, tiles, size, viewport, onRest, onTap, onLongPress } = props;
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [opening] = useState(() => toCamera(viewport, size));
  const [driver] = useState(() => createCameraDriver(viewport));
  useEffect(() => driver.stop, [driver]);

  function move(pose: Pose, motion: Motion): void {
    driver.move(pose, motion, (shown) => map.current?.setCamera(toCamera(shown, size)));
    onRest(viewportOf(pose));
  }
  const movedByHand = useCamera(props, ready ? move : null);

  function grab(): void {
    driver.stop();
    movedByHand();
  }

  async function settle(): Promise<void> {
    // It refuses once the map has left the screen.
    const camera = driver.isMoving() ? null : await map.current?.getCamera().catch(() => null);
    if (!camera || driver.isMoving()) return;
    const rest = fromCamera(camera, size);
    driver.leftAt(rest);
    onRest(rest);
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      mapType="none"
      initialCamera={opening}
      {...zoomLimits(size)}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      legalLabelInsets={{
        top: 0,
        left: 0,
        right: scene.insets.right + spacing.xs,
        bottom: scene.insets.bottom + spacing.xs,
      }}
      onMapReady={() => setReady(true)}
      onPanDrag={grab}
      onDoublePress={grab}
      onRegionChangeComplete={settle}
      onPress={({ nativeEvent }) =>
        nativeEvent.action === 'marker-press' || onTap(fromCoordinate(nativeEvent.coordinate))
      }
      onLongPress={({ nativeEvent }) => onLongPress?.(fromCoordinate(nativeEvent.coordinate))}
    >
      {tiles.map(({ url, minZoom, maxZoom }, index) => (
        <UrlTile
          key={`${url}:${minZoom}`}
          urlTemplate={url}
          tileSize={TILE_PIXELS}
          // No minimumZ: together with this, it makes Android throw when asked for a tile below it.
          maximumNativeZ={maxZoom}
          shouldReplaceMapContent={index === 0}
          zIndex={index - tiles.length}
        />
      ))}
      <Drawing key={tiles[0]?.url} scene={scene} />
      {scene.markers.map((marker) => (
        <PictureMarker
          key={marker.id}
          at={marker}
          picture={markerPicture(marker)}
          level={importanceOf(marker)}
          label={marker.label}
          onPress={() => onTap(marker)}
        />
      ))}
      {scene.sign && <SignMarker key={scene.sign.text + scene.sign.side} sign={scene.sign} />}
      {scene.car && <Car car={scene.car} camera={scene.camera} mapHeading={viewport.heading} />}
    </MapView>
  );
}
