import { bearing, moveBy, toLatLng, type Vertex } from '@bjnav/core/geo';

/** The line moved sideways to its right. A closed line stays closed. */
export function shiftRight(line: readonly Vertex[], metres: number): Vertex[] {
  const closed = String(line[0]) === String(line.at(-1));
  return line.map((vertex, i) => {
    const before = line[i - 1] ?? (closed ? line[line.length - 2] : vertex);
    const after = line[i + 1] ?? (closed ? line[1] : vertex);
    const { lat, lng } = moveBy(toLatLng(vertex), bearing(toLatLng(before), toLatLng(after)) + 90, metres);
    return [lat, lng];
  });
}
