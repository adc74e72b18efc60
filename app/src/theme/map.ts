/** The widths of what is drawn over the map, in points. Dashes are a dash and a gap, in line widths. */
export const mapStrokes = {
  chosen: 8,
  other: 5,
  direction: 1.8,
  turn: 7,
  edge: 1.5,
  zone: 1.5,
  avenue: 3,
  dashes: [1.6, 0.8],
  zoneDashes: [4, 3],
} as const;

/** The pictures in assets/markers. */
export const MARKER_PIXELS_PER_POINT = 3;

/** Turns the pale tiles' lightness round and keeps their hues. The ground shows through as a tint. */
export const nightTiles = { darkest: 0.06, lightest: 1, saturation: -0.25, opacity: 0.8 } as const;

/** Among streets a zone fills the screen, so its tint fades between these zooms. */
export const zoneFade = { fromZoom: 12, toZoom: 15, opacity: 0.4 } as const;
