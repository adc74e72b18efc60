import type { FactShape } from '@bjnav/core/api';
import type { Closure, Zone } from '@bjnav/core/rules';
import type { MapScene, SceneLine, SceneZone } from '@/features/mapView/scene';

/** Draws each area or avenue that is closed at some time in `fromMs..toMs`, once however many rules close it. */
export function closedZones(
  closures: readonly Closure[],
  { fromMs, toMs }: { fromMs: number; toMs: number },
  definitions: readonly Zone[],
  shapes: readonly FactShape[],
): Pick<MapScene, 'zones' | 'lines'> {
  const certainByFact = new Map<string, boolean>();
  for (const { kind, zoneId, periods } of closures) {
    const inForce = periods.filter((period) => period.fromMs <= toMs && fromMs < period.toMs);
    if (inForce.length === 0) continue;
    const certain = kind === 'ban' && inForce.some((period) => period.certain);
    const facts = definitions.find(({ id }) => id === zoneId)?.where.flatMap(({ all }) => all) ?? [];
    for (const fact of facts) certainByFact.set(fact, certainByFact.get(fact) || certain);
  }

  // With all Beijing closed, further tints would only bury the map.
  const whole = shapes.filter(({ fact }) => fact === 'municipality' && certainByFact.get(fact));
  const zones: SceneZone[] = [];
  const lines: SceneLine[] = [];
  for (const { fact, kind, parts } of whole.length > 0 ? whole : shapes) {
    const certain = certainByFact.get(fact);
    if (certain === undefined) continue;
    const tone = certain ? 'closed' : 'uncertain';
    parts.forEach((part, index) => {
      const id = `${fact}:${index}`;
      if (kind === 'area') zones.push({ id, tone, outline: part });
      else lines.push({ id, role: tone, vertices: part });
    });
  }
  return { zones, lines };
}
