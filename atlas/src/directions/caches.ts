import type { RoadGraph } from '../pack';

interface Store<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

export function memoized<Key, Value>(
  compute: (key: Key) => Value,
  store: Store<Key, Value> = new Map(),
): (key: Key) => Value {
  return (key) => {
    let value = store.get(key);
    if (value === undefined) store.set(key, (value = compute(key)));
    return value;
  };
}

/** Keeps one value for each graph, for as long as the graph lives. */
export const perGraph = <Value>(create: (roads: RoadGraph) => Value): ((roads: RoadGraph) => Value) =>
  memoized(create, new WeakMap<RoadGraph, Value>());
