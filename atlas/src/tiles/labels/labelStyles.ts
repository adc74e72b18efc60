export type MapSymbol = 'dot' | 'train' | 'plane' | 'cross';

export interface LabelStyle {
  /** `along` spells the name out along a line; a `shield` sits on one; a `place` stands at a point. */
  form: 'place' | 'along' | 'shield';
  size: number;
  colour: string;
  /** The colour of the shield or the symbol. */
  badge?: string;
  symbol?: MapSymbol;
}

const TRANSIT = { form: 'place', colour: '#46618F', badge: '#6F8BBC' } as const;

/** Where two labels compete for room, the kind listed first wins. */
export const LABEL_STYLES = {
  city: { form: 'place', size: 17, colour: '#2B3548' },
  ring: { form: 'shield', size: 10, colour: '#7A5618', badge: '#FFF4DC' },
  district: { form: 'place', size: 13, colour: '#434E63' },
  airport: { ...TRANSIT, size: 11, symbol: 'plane' },
  railStation: { ...TRANSIT, size: 11, symbol: 'train' },
  interchange: { form: 'shield', size: 10, colour: '#7A5618', badge: '#FFF4DC' },
  subway: { ...TRANSIT, size: 10.5, symbol: 'train' },
  highway: { form: 'along', size: 11.5, colour: '#70511C' },
  routeNumber: { form: 'shield', size: 9.5, colour: '#2F6B4B', badge: '#E4F4EA' },
  town: { form: 'place', size: 11.5, colour: '#586378' },
  avenue: { form: 'along', size: 11.5, colour: '#434E63' },
  river: { form: 'along', size: 10.5, colour: '#3F71A0' },
  street: { form: 'along', size: 11, colour: '#535E73' },
  park: { form: 'place', size: 10.5, colour: '#3E7349' },
  lake: { form: 'place', size: 10.5, colour: '#3F71A0' },
  hospital: { form: 'place', size: 10.5, colour: '#8F5A62', badge: '#D29AA2', symbol: 'cross' },
  landmark: { form: 'place', size: 10.5, colour: '#626087', badge: '#A3A1C6', symbol: 'dot' },
  village: { form: 'place', size: 10.5, colour: '#646E81' },
  lane: { form: 'along', size: 10, colour: '#646E81' },
  address: { form: 'place', size: 10, colour: '#667082', badge: '#B4BCCB', symbol: 'dot' },
} satisfies Record<string, LabelStyle>;

export type LabelKind = keyof typeof LABEL_STYLES;
export const LABEL_KINDS = Object.keys(LABEL_STYLES) as LabelKind[];
