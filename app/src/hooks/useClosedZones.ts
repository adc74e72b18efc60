import type { Closure } from '@bjnav/core/rules';
import { useMemo } from 'react';
import { closedZones } from '@/features/reference/closedZones';
import { useMapInfo } from './useMapInfo';
import { useRulebook } from './useRulebook';

export function useClosedZones(
  closures: readonly Closure[] | undefined,
  fromMs: number,
  toMs: number,
): ReturnType<typeof closedZones> {
  const zones = useRulebook().rulebook?.zones;
  const shapes = useMapInfo()?.shapes;
  return useMemo(
    () => closedZones(closures ?? [], { fromMs, toMs }, zones ?? [], shapes ?? []),
    [closures, fromMs, toMs, zones, shapes],
  );
}
