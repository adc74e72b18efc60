import { type Map as LibreMap, Marker } from 'maplibre-gl';
import { type ReactElement, useEffect, useRef } from 'react';
import { RoadSign, SIGN_PLACES } from '../RoadSign';
import type { SceneSign } from '../scene';

export function SignPin({ map, sign }: { map: LibreMap; sign: SceneSign }): ReactElement {
  const content = useRef<HTMLDivElement>(null);
  const { lat, lng, side } = sign;
  useEffect(() => {
    const element = content.current ?? undefined;
    const pin = new Marker({ ...SIGN_PLACES[side], element, subpixelPositioning: true })
      .setLngLat({ lat, lng })
      .addTo(map);
    return () => void pin.remove();
  }, [map, lat, lng, side]);
  // MapLibre moves the inner element into its own tree. The outer one is for React to remove.
  return (
    <div hidden>
      <div ref={content} aria-hidden style={{ pointerEvents: 'none' }}>
        <RoadSign sign={sign} />
      </div>
    </div>
  );
}
