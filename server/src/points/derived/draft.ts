import type { LatLng } from '@bjnav/core/geo';
import type { Bilingual } from '@bjnav/core/rules';
import type { PointDraft } from '../store';

/** The first date of a point whose source gives none. */
export const SINCE_ALWAYS = '2000-01-01';

type Terms = Pick<PointDraft, 'activeHours' | 'appliesTo' | 'validFrom' | 'validTo' | 'ruleId' | 'direction'>;

interface Essentials extends Pick<PointDraft, 'source' | 'kind'> {
  /** Tells the point from the others of its source. */
  key: string;
  title: Bilingual;
  text: Bilingual;
  at: LatLng;
}

/** A point that binds everyone, always and in every direction, unless its terms say less. */
export const draftPoint = ({ source, key, title, text, at, ...terms }: Essentials & Partial<Terms>): PointDraft => ({
  id: `${source}:${key}`,
  source,
  title: title.zh,
  titleEn: title.en,
  rule: text.zh,
  ruleEn: text.en,
  lat: at.lat,
  lng: at.lng,
  activeHours: null,
  appliesTo: [],
  validFrom: SINCE_ALWAYS,
  validTo: null,
  ruleId: null,
  direction: null,
  ...terms,
});
