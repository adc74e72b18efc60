import { distanceM, type LatLng, measureLine, project } from '@bjnav/core/geo';
import { sizes } from '@/theme';
import type { MapScene } from './scene';
import { isTripEnd } from './thinMarkers';
import { metresPerPoint } from './viewport';

/** The marker within a thumb's reach of a tap, or else the route. */
export function pickAt({ markers, lines }: MapScene, at: LatLng, zoom: number): { marker?: string; line?: string } {
  const pointM = metresPerPoint(at.lat, zoom);
  const nearest = (gaps: { id: string; gapM: number }[]): string | undefined =>
    gaps.filter(({ gapM }) => gapM <= (pointM * sizes.tightTarget) / 2).sort((a, b) => a.gapM - b.gapM)[0]?.id;

  const marker = nearest(
    markers.filter((each) => !isTripEnd(each)).map((each) => ({ id: each.id, gapM: distanceM(each, at) })),
  );
  if (marker !== undefined) return { marker };
  // Where routes share a road, the chosen one is on top.
  const routes = lines.filter(({ role }) => role === 'chosen' || role === 'other');
  return {
    line: nearest(
      routes.map(({ id, role, vertices }) => ({
        id,
        gapM: project(measureLine(vertices), at).gapM - (role === 'chosen' ? pointM : 0),
      })),
    ),
  };
}
