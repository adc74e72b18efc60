import 'maplibre-gl/dist/maplibre-gl.css';
import type { Map as LibreMap } from 'maplibre-gl';
import { type CSSProperties, type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { Note } from '@/components/ui';
import { useStrings } from '@/i18n';
import { spacing } from '@/theme';
import type { CanvasProps } from '../canvas';
import { strings } from '../strings';
import { isTripEnd } from '../thinMarkers';
import { useCamera } from '../useCamera';
import { CarPin, MarkerPin } from './pins';
import { SignPin } from './SignPin';
import { useBrowserMap } from './useBrowserMap';
import { useDrawing } from './useDrawing';
import { useGestures } from './useGestures';

const FILL: CSSProperties = { position: 'absolute', inset: 0, isolation: 'isolate' };

function Contents({ map, ...props }: CanvasProps & { map: LibreMap }): ReactElement {
  const { scene, onMarkerPress } = props;
  const t = useStrings(strings);
  useEffect(() => map.getCanvas().setAttribute('aria-label', t.map), [map, t]);
  useDrawing(map, props);
  const movedByHand = useCamera(props, ({ focus, zoom, heading, padding }, { durationMs, linear }) =>
    map.easeTo({
      center: focus,
      zoom,
      bearing: heading,
      padding,
      duration: durationMs,
      ...(linear && { easing: (share) => share }),
    }),
  );
  useGestures(map, props, movedByHand);

  return (
    <>
      {scene.markers.map((marker) => (
        <MarkerPin
          key={marker.id}
          map={map}
          marker={marker}
          onPress={onMarkerPress && !isTripEnd(marker) ? () => onMarkerPress(marker.id) : undefined}
        />
      ))}
      {scene.sign && <SignPin map={map} sign={scene.sign} />}
      {scene.car && <CarPin map={map} car={scene.car} />}
    </>
  );
}

export function BrowserMap(props: CanvasProps): ReactElement {
  const t = useStrings(strings);
  const [map, attach] = useBrowserMap(props.viewport);
  if (map === 'failed') {
    return (
      <View style={{ marginTop: props.scene.insets.top, padding: spacing.gutter }}>
        <Note tone="caution" text={t.noGraphics} />
      </View>
    );
  }
  return (
    <>
      <div ref={attach} style={FILL} />
      {map && <Contents {...props} map={map} />}
    </>
  );
}
