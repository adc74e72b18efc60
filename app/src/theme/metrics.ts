export const spacing = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const corners = { small: 4, control: 8, surface: 12, sheet: 16, navy: 24, round: 999 } as const;

export const strokes = { thin: 1, thick: 2 } as const;

export const sizes = {
  target: 48,
  control: 52,
  row: 56,
  tile: 36,
  mainAction: 72,
  tabBar: 64,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  arrow: 64,
  progress: 8,
  /** The widest that a page's content grows, on tablets and desktops. */
  column: 560,
  /** A list that scrolls inside a card. It cuts a row in half, to show that there are more. */
  listWindow: 304,
  /** The smallest target, for controls that share the screen with a route. */
  tightTarget: 44,
  /** Under this height, panels over the map take their compact form. */
  shortScreen: 700,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const timing = { pressMs: 150, pulseMs: 800, spring: { damping: 26, stiffness: 260, overshootClamping: true } };

/** Lifts a control off the map. Nothing on a page casts a shadow. */
export const floating = { boxShadow: '0 2px 10px rgba(23, 32, 51, 0.14)' } as const;

/** How far Navigation's panels follow the system's text size. */
export const GLANCE_TEXT_GROWTH = 1.25;
