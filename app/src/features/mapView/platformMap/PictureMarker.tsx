import type { LatLng } from '@bjnav/core/geo';
import { type ReactElement, useState } from 'react';
import { Image } from 'react-native';
import { Marker } from 'react-native-maps';
import { type PictureName, PICTURES, pictureSide } from '../pictures';
import { toCoordinate } from './camera';
import { turnedBy } from './provider';

interface PictureMarkerProps {
  at: LatLng;
  picture: PictureName;
  level: number;
  label?: string;
  /** Degrees clockwise on the screen. */
  turn?: number;
  onPress?: () => void;
}

export const MIDDLE = { x: 0.5, y: 0.5 };

export function PictureMarker({ at, picture, level, label, turn = 0, onPress }: PictureMarkerProps): ReactElement {
  const [loaded, setLoaded] = useState<PictureName>();
  const { rotation, style } = turnedBy(turn);
  const side = pictureSide(picture);
  return (
    <Marker
      coordinate={toCoordinate(at)}
      anchor={MIDDLE}
      rotation={rotation}
      zIndex={level}
      accessibilityLabel={label}
      onPress={onPress}
      stopPropagation
      // Google's map copies the view on every frame for as long as this is set.
      tracksViewChanges={loaded !== picture}
    >
      <Image
        source={PICTURES[picture]}
        style={[{ width: side, height: side }, style]}
        fadeDuration={0}
        onLoad={() => setLoaded(picture)}
      />
    </Marker>
  );
}
