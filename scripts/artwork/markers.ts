// Every marker is a square centred on the place that it marks, so no map library needs an anchor.
const PIXELS_PER_POINT = 3;
const [BLUE, NAVY, RED, AMBER, GREEN, SLATE, WHITE] = [
  '#2F59D6',
  '#172033',
  '#D9453F',
  '#C9760F',
  '#0C9468',
  '#667289',
  '#FFFFFF',
];

/** A shape lifted off the map by a white rim and a faint edge. */
const rimmed = (path: string, fill: string): string =>
  `<path d="${path}" fill="none" stroke="${NAVY}" stroke-opacity="0.14" stroke-width="5.5" transform="translate(0 0.6)"/>
   <path d="${path}" fill="${WHITE}" stroke="${WHITE}" stroke-width="4"/><path d="${path}" fill="${fill}"/>`;

const disc = (radius: number): string =>
  `M0 ${-radius}a${radius} ${radius} 0 0 0 0 ${2 * radius}a${radius} ${radius} 0 0 0 0 ${-2 * radius}Z`;

const halo = (radius: number, colour: string): string => `<circle r="${radius}" fill="${colour}" fill-opacity="0.18"/>`;

/** Each kind has its own outline and glyph, so that colour is never the only difference. */
const SIGNS = {
  restriction: {
    colour: RED,
    outline: disc(11),
    glyph: (ink: string): string => `<rect x="-6.5" y="-2" width="13" height="4" rx="1" fill="${ink}"/>`,
  },
  camera: {
    colour: NAVY,
    outline: 'M-5 -10.5H5Q10.5 -10.5 10.5 -5V5Q10.5 10.5 5 10.5H-5Q-10.5 10.5 -10.5 5V-5Q-10.5 -10.5 -5 -10.5Z',
    glyph: (ink: string): string =>
      `<rect x="-6.8" y="-4" width="9.4" height="8" rx="1.8" fill="${ink}"/><path d="M3.5 -1.1L7 -3.5V3.5L3.5 1.1Z" fill="${ink}"/>`,
  },
  notice: {
    colour: AMBER,
    outline: 'M-2.3 -11Q0 -14.5 2.3 -11L12 6Q13.8 9.5 10 9.5H-10Q-13.8 9.5 -12 6Z',
    glyph: (ink: string): string =>
      `<path d="M0 -5V1" stroke="${ink}" stroke-width="2.6"/><circle cy="5.3" r="1.5" fill="${ink}"/>`,
  },
  station: {
    colour: BLUE,
    outline: 'M-9.5 -5Q-9.5 -12 0 -12Q9.5 -12 9.5 -5V8Q9.5 11 6.5 11H-6.5Q-9.5 11 -9.5 8Z',
    glyph: (ink: string): string =>
      `<g fill="none" stroke="${ink}" stroke-width="1.5"><rect x="-4.6" y="-7" width="9.2" height="11" rx="2.6"/>
       <path d="M-4.6 -1.6H4.6M-2.4 4.4L-4 7.2M2.4 4.4L4 7.2M-2 1.3h0.1M2 1.3h0.1"/></g>`,
  },
};

const ARROW = 'M-1.6 -14Q0 -17 1.6 -14L12 10Q13 13.5 9.6 12.2L0 7.5L-9.6 12.2Q-13 13.5 -12 10Z';
const PIN = 'M0 -1C-3 -8 -12 -13 -12 -22A12 12 0 0 1 12 -22C12 -13 3 -8 0 -1Z';
const FLAG = `<path d="M-4 -15.5V-28H5.5L3 -24.7L5.5 -21.4H-4" fill="${WHITE}" stroke="${WHITE}" stroke-width="1.5"/>`;

const hollow = (path: string, colour: string, dashes = 'none'): string =>
  `${rimmed(path, WHITE)}<path d="${path}" fill="none" stroke="${colour}" stroke-width="1.8" stroke-dasharray="${dashes}"/>`;

const scaled = (scale: number, shapes: string): string => `<g transform="scale(${scale})">${shapes}</g>`;

const DRAWINGS: [name: string, points: number, shapes: string][] = [
  ...Object.entries(SIGNS).flatMap(([kind, { colour, outline, glyph }]): [string, number, string][] => [
    [`${kind}-quiet`, 28, scaled(0.8, hollow(outline, SLATE) + glyph(SLATE))],
    [`${kind}-strong`, 32, rimmed(outline, colour) + glyph(WHITE)],
    [`${kind}-selected`, 56, halo(27, colour) + scaled(1.35, rimmed(outline, colour) + glyph(WHITE))],
  ]),
  ['start', 28, `${rimmed(disc(8), GREEN)}<circle r="3.2" fill="${WHITE}"/>`],
  ['end', 76, rimmed(PIN, NAVY) + FLAG],
  ['car-dot', 44, halo(21, BLUE) + rimmed(disc(7.5), BLUE)],
  ['car-arrow', 56, halo(27, BLUE) + rimmed(ARROW, BLUE)],
  ['car-dot-estimated', 44, halo(21, SLATE) + hollow(disc(7.5), SLATE, '2 3.9')],
  ['car-arrow-estimated', 56, halo(27, SLATE) + hollow(ARROW, SLATE, '2.5 3.6')],
];

export const MARKERS = DRAWINGS.map(([name, points, shapes]) => ({
  file: `markers/${name}.png`,
  pixels: points * PIXELS_PER_POINT,
  viewBox: `${-points / 2} ${-points / 2} ${points} ${points}`,
  shapes: `<g stroke-linejoin="round" stroke-linecap="round">${shapes}</g>`,
}));
