/** The widths of what is drawn over the map, in points. Dashes are a dash and a gap, in line widths. */
export const mapStrokes = {
  chosen: 7,
  other: 5,
  edge: 1.5,
  zone: 1.5,
  dashes: [1.3, 0.6],
  zoneDashes: [4, 3],
} as const;

/** The pictures in assets/markers. */
export const MARKER_PIXELS_PER_POINT = 3;

/** Turns the pale tiles' lightness round and keeps their hues. */
export const nightTiles = { darkest: 0.05, lightest: 0.92, saturation: -0.3 } as const;
