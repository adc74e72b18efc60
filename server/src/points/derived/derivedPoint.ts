import type { LatLng } from '@bjnav/core/geo';
import type { Bilingual } from '@bjnav/core/rules';
import { type PointDraft, rounded, SINCE_ALWAYS } from '../draft';

type Terms = Pick<PointDraft, 'activeHours' | 'appliesTo' | 'validFrom' | 'validTo' | 'ruleId' | 'direction'>;

export interface PointFacts extends Pick<PointDraft, 'source' | 'kind'>, Partial<Terms> {
  /** Tells the point from the others of its source, and is the same on the next map. */
  key: string;
  title: Bilingual;
  text: Bilingual;
  at: LatLng;
}

/** A point that binds everyone, always and in every direction, unless its terms say less. */
export const derivedPoint = ({ source, key, title, text, at, ...terms }: PointFacts): PointDraft => ({
  id: `${source}:${key}`,
  source,
  title: title.zh,
  titleEn: title.en,
  rule: text.zh,
  ruleEn: text.en,
  ...rounded(at),
  activeHours: null,
  appliesTo: [],
  validFrom: SINCE_ALWAYS,
  validTo: null,
  ruleId: null,
  direction: null,
  ...terms,
});
