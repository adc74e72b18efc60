import type { Vertex } from '@bjnav/core/geo';

export type Tags = Readonly<Partial<Record<string, string>>>;

export type FeatureGeometry =
  | { kind: 'point'; at: Vertex }
  | { kind: 'line'; line: Vertex[] }
  /** Closed loops, from a closed way or a multipolygon or boundary relation. */
  | { kind: 'area'; outer: Vertex[][]; inner: Vertex[][] };

/** A tagged OSM node, way or relation with its geometry put together. */
export interface MapFeature {
  /** `n123`, `w123` or `r123`. */
  id: string;
  tags: Tags;
  geometry: FeatureGeometry;
}
