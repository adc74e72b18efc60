import type { LatLng } from '@bjnav/core/geo';
import { type Map as LibreMap, Marker } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState } from 'react';
import { sizes } from '@/theme';
import { type PictureName, PICTURES, pictureSide } from '../pictures';

interface PinProps extends LatLng {
  map: LibreMap;
  picture: PictureName;
  testID: string;
  /** Higher pins cover lower ones. */
  level: number;
  label?: string;
  /** A compass direction. Without one the picture stays upright. */
  heading?: number | null;
  onPress?: () => void;
}

/** A marker is an element of the page, so that keyboards and screen readers reach it. */
export function Pin({ map, lat, lng, picture, testID, level, label = '', heading = null, onPress }: PinProps): null {
  const [marker] = useState(() => {
    const element = document.createElement(onPress ? 'button' : 'div');
    element.role = onPress ? 'button' : 'img';
    element.dataset.testid = testID;
    Object.assign(element.style, {
      border: 0,
      padding: 0,
      cursor: 'pointer',
      pointerEvents: onPress ? 'auto' : 'none',
    });
    return new Marker({ element, subpixelPositioning: true });
  });

  useEffect(() => {
    marker
      .setLngLat({ lat, lng })
      .setRotationAlignment(heading === null ? 'viewport' : 'map')
      .setRotation(heading ?? 0);
  }, [marker, lat, lng, heading]);

  const pressed = useEffectEvent((event: MouseEvent) => {
    event.stopPropagation();
    onPress?.();
  });
  useEffect(() => {
    marker.addTo(map).getElement().onclick = (event) => pressed(event);
    return () => void marker.remove();
  }, [marker, map]);

  useEffect(() => {
    const side = pictureSide(picture);
    const target = `${Math.max(side, sizes.tightTarget)}px`;
    const element = Object.assign(marker.getElement(), { title: label, ariaLabel: label, ariaHidden: String(!label) });
    const background = `url("${PICTURES[picture].uri}") center / ${side}px no-repeat`;
    Object.assign(element.style, { width: target, height: target, zIndex: level, background });
  }, [marker, picture, label, level]);

  return null;
}
