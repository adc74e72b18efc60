import type { LatLng } from '@bjnav/core/geo';
import { type Map as LibreMap, Marker } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState } from 'react';
import { sizes } from '@/theme';
import { carPicture, markerPicture, type PictureName, PICTURES, pictureSide } from '../pictures';
import type { SceneCar, SceneMarker } from '../scene';
import { CAR_IMPORTANCE, importanceOf } from '../thinMarkers';
import { useCarFrames } from '../useGlidingCar';

interface PinLook {
  picture: PictureName;
  testID: string;
  /** Higher pins cover lower ones. */
  level: number;
  label?: string;
  onPress?: () => void;
}

/** A pin is an element of the page, so that keyboards and screen readers reach it. */
function usePin(map: LibreMap, firstAt: LatLng, { picture, testID, level, label = '', onPress }: PinLook): Marker {
  const [pin] = useState(() => {
    const element = document.createElement(onPress ? 'button' : 'div');
    element.role = onPress ? 'button' : 'img';
    element.dataset.testid = testID;
    Object.assign(element.style, {
      border: 0,
      padding: 0,
      cursor: 'pointer',
      pointerEvents: onPress ? 'auto' : 'none',
    });
    return new Marker({ element, subpixelPositioning: true }).setLngLat(firstAt);
  });

  const pressed = useEffectEvent((event: MouseEvent) => {
    event.stopPropagation();
    onPress?.();
  });
  useEffect(() => {
    pin.addTo(map).getElement().onclick = (event) => pressed(event);
    return () => void pin.remove();
  }, [pin, map]);

  useEffect(() => {
    const side = pictureSide(picture);
    const target = `${Math.max(side, sizes.tightTarget)}px`;
    const element = Object.assign(pin.getElement(), { title: label, ariaLabel: label, ariaHidden: String(!label) });
    const background = `url("${PICTURES[picture].uri}") center / ${side}px no-repeat`;
    Object.assign(element.style, { width: target, height: target, zIndex: level, background });
  }, [pin, picture, label, level]);

  return pin;
}

export function MarkerPin({
  map,
  marker,
  onPress,
}: {
  map: LibreMap;
  marker: SceneMarker;
  onPress?: () => void;
}): null {
  const { lat, lng, kind, label } = marker;
  const pin = usePin(map, marker, {
    picture: markerPicture(marker),
    testID: `marker-${kind}`,
    level: importanceOf(marker),
    label,
    onPress,
  });
  useEffect(() => void pin.setLngLat({ lat, lng }), [pin, lat, lng]);
  return null;
}

/** It is moved outside React, so that it is never a frame behind the camera that follows it. */
export function CarPin({ map, car }: { map: LibreMap; car: SceneCar }): null {
  const pin = usePin(map, car, { picture: carPicture(car), testID: 'map-car', level: CAR_IMPORTANCE });
  useCarFrames(car, (shown) =>
    pin
      .setRotationAlignment('map')
      .setRotation(shown.heading ?? 0)
      .setLngLat(shown),
  );
  return null;
}
