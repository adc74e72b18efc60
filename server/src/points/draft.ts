import { createHash } from 'node:crypto';
import type { RestrictionPoint } from '@bjnav/core/api';
import type { LatLng } from '@bjnav/core/geo';

/** A point before the store has stamped it. */
export type PointDraft = Omit<RestrictionPoint, 'updatedAt'>;
export type PointSource = RestrictionPoint['source'];

/** The sources that the server writes for itself. Their ids start with the source and a colon; an operator's may not. */
export const DERIVED_SOURCES: readonly PointSource[] = ['rules', 'osm', 'sample'];

/** The first date of a point whose source gives none. */
export const SINCE_ALWAYS = '2000-01-01';

/** A short id that the same facts always give, so that comments stay with their point. */
export const idFrom = (...facts: unknown[]): string =>
  createHash('sha256').update(JSON.stringify(facts)).digest('hex').slice(0, 12);

/** To about 10 cm. */
export const rounded = ({ lat, lng }: LatLng): LatLng => ({ lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) });

export const stamped = (draft: PointDraft, atMs: number): RestrictionPoint => ({
  ...draft,
  updatedAt: new Date(atMs).toISOString(),
});
