import { edgesLeaving, endNode, isDrivable, reverseOf, type RoadGraph, segmentOf, type Tags } from '../pack';
import { CAR_MODES } from './access';
import { memberIds, type OsmRelation } from './elements';
import { startsOf } from './packRoads';
import type { Segment } from './segments';

/** A restriction that holds only at some hours is kept at all hours, which is the careful side. */
function kindOf(tags: Tags): 'no' | 'only' | undefined {
  if (!tags.type?.startsWith('restriction')) return undefined;
  if (tags.except?.split(/\s*;\s*/).some((mode) => CAR_MODES.includes(mode))) return undefined;
  const keys = [...CAR_MODES.map((mode) => `restriction:${mode}`), 'restriction'];
  const value = keys.map((key) => tags[key] ?? tags[`${key}:conditional`]).find(Boolean);
  return (['no', 'only'] as const).find((kind) => value?.startsWith(`${kind}_`));
}

/** Turns restriction relations, by node or by way, into the runs of edges that they forbid. */
export function forbiddenRuns(
  relations: readonly OsmRelation[],
  segments: readonly Segment[],
  roads: RoadGraph,
): Pick<RoadGraph, 'forbiddenStart' | 'forbiddenEdges'> {
  const wayOf = (edge: number): number => segments[segmentOf(edge)].wayId;
  const onward = (edge: number): number[] =>
    [...edgesLeaving(roads, endNode(roads, edge))].filter((next) => isDrivable(roads, next));

  const edgesOfWay = new Map(
    relations.flatMap((relation) => memberIds(relation, 'way', 'from')).map((id) => [id, [] as number[]]),
  );
  segments.forEach(({ wayId }, segment) => edgesOfWay.get(wayId)?.push(2 * segment, 2 * segment + 1));

  /** Every way to go on from the run until it has used all the via ways. */
  function across(run: number[], viaWays: number[]): number[][] {
    const longer = onward(run[run.length - 1])
      .filter((edge) => viaWays.includes(wayOf(edge)) && !run.includes(edge) && !run.includes(reverseOf(edge)))
      .flatMap((edge) => across([...run, edge], viaWays));
    return viaWays.every((way) => run.some((edge) => wayOf(edge) === way)) ? [run, ...longer] : longer;
  }

  function describedRuns(relation: OsmRelation): number[][] {
    const [viaNode] = memberIds(relation, 'node', 'via');
    const viaWays = memberIds(relation, 'way', 'via');
    const toWays = memberIds(relation, 'way', 'to');
    const reachesViaNode = (edge: number): boolean =>
      viaNode !== undefined && segments[segmentOf(edge)][edge & 1 ? 'from' : 'to'].osmId === viaNode;
    return memberIds(relation, 'way', 'from')
      .flatMap((way) => edgesOfWay.get(way) ?? [])
      .filter((edge) => isDrivable(roads, edge) && (viaWays.length > 0 || reachesViaNode(edge)))
      .flatMap((edge) => across([edge], viaWays))
      .flatMap((run) => {
        const exits = onward(run[run.length - 1]).filter((edge) => toWays.includes(wayOf(edge)));
        // From a way to itself, where the way runs through the node, the kind says whether back or onward is meant.
        const turnsBack = Object.values(relation.tags ?? {}).some((value) => value?.includes('u_turn'));
        const meant = (edge: number): boolean =>
          wayOf(edge) !== wayOf(run[0]) || (edge === reverseOf(run[0])) === turnsBack;
        return exits.filter(meant).map((edge) => [...run, edge]);
      });
  }

  const departuresFrom = (allowed: number[][]): number[][] =>
    allowed.flatMap((run) =>
      run.slice(0, -1).flatMap((edge, i) =>
        onward(edge)
          .filter((next) => !allowed.some((other) => other[i] === edge && other[i + 1] === next))
          .map((next) => [...run.slice(0, i + 1), next]),
      ),
    );

  const runs = relations.flatMap((relation) => {
    const kind = kindOf(relation.tags ?? {});
    if (!kind) return [];
    return kind === 'no' ? describedRuns(relation) : departuresFrom(describedRuns(relation));
  });
  return { forbiddenStart: startsOf(runs.map((run) => run.length)), forbiddenEdges: Uint32Array.from(runs.flat()) };
}
