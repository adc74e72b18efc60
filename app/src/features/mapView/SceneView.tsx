import { CENTRAL_BEIJING, type LatLng } from '@bjnav/core/geo';
import { type ReactElement, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useTiles } from '@/hooks/useTiles';
import { makeStyles } from '@/theme';
import { MapCanvas } from './MapCanvas';
import { MapCredit } from './MapCredit';
import { pickAt } from './pick';
import { poseFor, viewportOf } from './pose';
import type { SceneViewProps } from './scene';
import { markersInView, thinMarkers } from './thinMarkers';
import { useArrows } from './useArrows';
import type { Size, Viewport } from './viewport';

const WHOLE_CITY: Viewport = { center: CENTRAL_BEIJING, zoom: 10, heading: 0 };

function SizedScene({ scene, size, onLinePress, ...handlers }: SceneViewProps & { size: Size }): ReactElement {
  const { sources, maps } = useTiles();
  const [viewport, setViewport] = useState(() =>
    scene.camera.mode === 'free' ? WHOLE_CITY : viewportOf(poseFor(scene.camera, scene.insets, size)),
  );
  const zoomStep = Math.floor(viewport.zoom * 2) / 2;
  const thinned = useMemo(() => thinMarkers(scene.markers, zoomStep), [scene.markers, zoomStep]);
  const markers = useMemo(() => markersInView(thinned, viewport, size), [thinned, viewport, size]);
  const arrows = useArrows(scene, viewport, size);

  function tap(at: LatLng): void {
    const { marker, line } = pickAt({ ...scene, markers }, at, viewport.zoom);
    if (marker !== undefined) handlers.onMarkerPress?.(marker);
    if (line !== undefined) onLinePress?.(line);
  }

  return (
    <>
      <MapCanvas
        {...handlers}
        scene={{ ...scene, markers, lines: [...scene.lines, ...arrows] }}
        tiles={sources}
        size={size}
        viewport={viewport}
        onTap={tap}
        onRest={setViewport}
      />
      <MapCredit maps={maps} insets={scene.insets} />
    </>
  );
}

/** Draws a scene over our own tiles, filling its parent. */
export function SceneView(props: SceneViewProps): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);

  function measure({
    nativeEvent: {
      layout: { width, height },
    },
  }: LayoutChangeEvent): void {
    // In a browser, a screen that is covered by another has no size.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View testID="map" style={styles.map} onLayout={measure}>
      {size && <SizedScene {...props} size={size} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.map.ground },
}));
