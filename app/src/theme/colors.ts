export type Tone = 'clear' | 'caution' | 'restricted' | 'info' | 'neutral';

const WHITE = '#FFFFFF';

export const lightColors = {
  dark: false,
  page: '#F5F7FB',
  surface: WHITE,
  field: '#EDF1F7',
  border: '#DCE3EF',
  text: '#172033',
  textSoft: '#5E5E5E',
  /** Too faint for text. */
  decoration: '#9AA3B2',
  /** The edge of a control that is off: 3:1 on a surface. */
  control: '#7C8699',
  /** For lines and icons. It is too light to be text, or to carry it. */
  accent: '#3F6FF3',
  accentText: '#2F59D6',
  accentFill: '#2F59D6',
  dangerFill: '#C8352F',
  onFill: WHITE,
  tint: '#E9EFFF',
  scrim: 'rgba(23, 32, 51, 0.45)',
  none: 'transparent',
  navy: { fill: '#172033', raised: '#232F47', line: '#2E3B57', text: WHITE, textSoft: '#8FA9F8' },
  tone: {
    clear: { fill: '#E7F8F1', mark: '#10B981', text: '#06412E' },
    caution: { fill: '#FBEFD9', mark: '#E2902A', text: '#8A560F' },
    restricted: { fill: '#FCEAEA', mark: '#D9453F', text: '#8A211D' },
    info: { fill: '#E9EFFF', mark: '#3F6FF3', text: '#172033' },
    neutral: { fill: '#EDF1F7', mark: '#5E5E5E', text: '#474D59' },
  },
  map: {
    ground: '#EEF1F4',
    /** The ground, seen through. */
    veil: 'rgba(238, 241, 244, 0.8)',
    chosen: '#3F6FF3',
    chosenEdge: '#2348B5',
    other: '#B4C4EE',
    otherEdge: '#8499CE',
    driven: '#B9C0CC',
    drivenEdge: '#B9C0CC',
    caveat: '#E2902A',
    caveatEdge: '#9C5F10',
    restricted: '#D9453F',
    restrictedEdge: '#A52B26',
    restrictedGap: '#99241F',
    closedZone: 'rgba(217, 69, 63, 0.08)',
    uncertainZone: 'rgba(226, 144, 42, 0.1)',
    start: '#0C9468',
  },
  plate: {
    smallBlue: { top: '#1646B8', bottom: '#1646B8', text: WHITE },
    newEnergyGreen: { top: '#F4FFF6', bottom: '#4FD277', text: '#111111' },
    yellow: { top: '#F7C318', bottom: '#F7C318', text: '#111111' },
  },
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  dark: true,
  page: '#0D1320',
  surface: '#172033',
  field: '#232F47',
  border: '#2E3B57',
  text: '#F2F5FB',
  textSoft: '#A9B4C9',
  decoration: '#66738F',
  accent: '#7C9DFF',
  accentText: '#9DB5FF',
  accentFill: '#3562E3',
  tint: '#1E2C54',
  scrim: 'rgba(0, 0, 0, 0.6)',
  tone: {
    clear: { fill: '#10322A', mark: '#34D399', text: '#A7F0D3' },
    caution: { fill: '#382A12', mark: '#F0A64A', text: '#F8D9A4' },
    restricted: { fill: '#3D1C20', mark: '#F2726C', text: '#FBC4C1' },
    info: { fill: '#1E2C54', mark: '#7C9DFF', text: '#F2F5FB' },
    neutral: { fill: '#232F47', mark: '#A9B4C9', text: '#C9D1E0' },
  },
  map: {
    ...lightColors.map,
    ground: '#141E38',
    veil: 'rgba(13, 19, 32, 0.65)',
    chosen: '#5B87FF',
    other: '#566893',
    otherEdge: '#36446A',
    driven: '#596275',
    drivenEdge: '#596275',
    restricted: '#F2605A',
    closedZone: 'rgba(242, 96, 90, 0.1)',
    uncertainZone: 'rgba(240, 166, 74, 0.1)',
  },
};
