import { CENTRAL_BEIJING, isWithin, type LatLng } from '@bjnav/core/geo';
import { useState } from 'react';
import type { SceneCamera } from '@/features/mapView/scene';
import { useMapInfo } from '@/hooks/useMapInfo';

const CITY = { mode: 'center', center: CENTRAL_BEIJING, zoom: 9.4 } as const;
const DISTRICT_ZOOM = 12;
const STREET_ZOOM = 14;

export interface HomeCamera {
  camera: SceneCamera;
  /** Whether the driver asked to be shown, and is beyond the map. */
  offMap: boolean;
  locate: () => void;
  release: () => void;
}

/** Opens on the city, moves to the driver at the first fix on the map, and after that only when asked. */
export function useHomeCamera(here: LatLng | null): HomeCamera {
  const bounds = useMapInfo()?.bounds;
  const [{ requests, released }, setState] = useState({ requests: 0, released: false });
  const onMap = !!here && !!bounds && isWithin(bounds, here);
  const zoom = requests > 0 ? STREET_ZOOM : DISTRICT_ZOOM;
  const aimed: SceneCamera = onMap
    ? { mode: 'center', key: `here:${requests}`, center: here, zoom }
    : { ...CITY, key: `city:${requests}` };
  return {
    camera: released ? { mode: 'free' } : aimed,
    offMap: requests > 0 && !released && !!here && !!bounds && !onMap,
    locate: () => setState({ requests: requests + 1, released: false }),
    release: () => setState({ requests, released: true }),
  };
}
