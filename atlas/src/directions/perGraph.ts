import type { RoadGraph } from '../pack';

/** Keeps one value for each graph, for as long as the graph lives. */
export function perGraph<Value>(create: (roads: RoadGraph) => Value): (roads: RoadGraph) => Value {
  const values = new WeakMap<RoadGraph, Value>();
  return (roads) => {
    let value = values.get(roads);
    if (value === undefined) values.set(roads, (value = create(roads)));
    return value;
  };
}
