const NAVY = '#172033';

/** Two ring roads, a route that keeps to the outer one, and the driver's arrow. Drawn on a 100-unit square. */
function emblem(rings: string, route: string, arrow: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <rect x="-33" y="-33" width="66" height="66" rx="20" stroke="${rings}" stroke-width="3"/>
    <rect x="-22.5" y="-22.5" width="45" height="45" rx="11" stroke="${rings}" stroke-width="3"/>
    <path d="M-4 33H13A20 20 0 0 0 33 13V-13A20 20 0 0 0 13 -33H-8" stroke="${route}" stroke-width="7"/>
    <circle cx="-9" cy="-33" r="4.6" fill="${arrow}" stroke="${route}" stroke-width="2.8"/>
    <path d="M0 -12.5L10 10.5L0 5.5L-10 10.5Z" fill="${arrow}" stroke="${arrow}" stroke-width="2.5"/>
  </g>`;
}

const inColour = (scale: number): string => emblem('#3A4A6E', '#3F6FF3', '#FFFFFF', scale);
const inWhite = (scale: number): string => emblem('#FFFFFF', '#FFFFFF', '#FFFFFF', scale);
const onTile = (radius: number): string =>
  `<rect width="100" height="100" rx="${radius}" fill="${NAVY}"/>${inColour(1)}`;

/** Android masks an adaptive icon to its middle two thirds, so those are drawn smaller. */
export const APP_ICONS = [
  { file: 'icon.png', pixels: 1024, shapes: onTile(0) },
  { file: 'adaptive-icon.png', pixels: 432, shapes: inColour(0.62) },
  { file: 'monochrome-icon.png', pixels: 432, shapes: inWhite(0.62) },
  { file: 'notification-icon.png', pixels: 96, shapes: inWhite(1.2) },
  { file: 'splash.png', pixels: 512, shapes: inColour(1) },
  { file: 'favicon.png', pixels: 96, shapes: onTile(22) },
].map((icon) => ({ ...icon, viewBox: '0 0 100 100' }));
