import { createRequire } from 'node:module';
import type { TileAddress } from '@bjnav/core/tiles';
import { GlobalFonts, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { tileBox } from '../figures';
import type { Label } from '../labels/candidates';
import type { LabelStyle, MapSymbol } from '../labels/labelStyles';
import { DOT_RADIUS, type Run, SHIELD_PADDING, SYMBOL_RADIUS } from '../labels/layOut';
import type { Spot } from '../track';

const FONT = 'Map Sans';
const HALO = '#FFFFFF';

GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve('@expo-google-fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf'),
  FONT,
);

const GLYPHS: Record<MapSymbol, Path2D> = {
  dot: new Path2D(),
  cross: new Path2D('M-1 -3.2h2v2.2h2.2v2h-2.2v2.2h-2v-2.2h-2.2v-2h2.2Z'),
  plane: new Path2D(
    'M0 -4.4L.7 -3.5V-1.3L4 .7V1.6L.7 .6V2.6L1.6 3.3V4L0 3.6L-1.6 4V3.3L-.7 2.6V.6L-4 1.6V.7L-.7 -1.3V-3.5Z',
  ),
  train: new Path2D(
    'M-2.8 -2.2Q-2.8 -3.7 0 -3.7T2.8 -2.2V1.4Q2.8 2.4 1.8 2.5L2.6 3.7H1.5L.7 2.5H-.7L-1.5 3.7H-2.6L-1.8 2.5Q-2.8 2.4 -2.8 1.4ZM-1.9 -2.2V-.2H1.9V-2.2Z',
  ),
};

function paintSymbol(pen: SKRSContext2D, symbol: MapSymbol, colour: string): void {
  pen.beginPath();
  pen.arc(0, 0, symbol === 'dot' ? DOT_RADIUS : SYMBOL_RADIUS, 0, 2 * Math.PI);
  pen.stroke();
  pen.fillStyle = colour;
  pen.fill();
  pen.fillStyle = HALO;
  pen.fill(GLYPHS[symbol], 'evenodd');
}

function paintRun(pen: SKRSContext2D, { text, width }: Run, { form, size, colour, badge = HALO }: LabelStyle): void {
  // The middle of a Chinese character is 0.38 em above its baseline.
  const baseline = 0.38 * size;
  if (form === 'shield') {
    pen.beginPath();
    pen.roundRect(-width / 2 - SHIELD_PADDING, -size / 2 - 2, width + 2 * SHIELD_PADDING, size + 4, 3.5);
    pen.strokeStyle = `${colour}77`;
    pen.lineWidth = 1.4;
    pen.stroke();
    pen.fillStyle = badge;
    pen.fill();
  } else {
    pen.strokeText(text, 0, baseline, width);
  }
  pen.fillStyle = colour;
  pen.fillText(text, 0, baseline, width);
}

export function paintLabels(pen: SKRSContext2D, labels: Label[], { x, y }: TileAddress): void {
  const [left, top] = tileBox(x, y);
  function paintAt(spot: Spot, paint: () => void): void {
    pen.save();
    // On whole pixels, a character is sharper, and its halves in two tiles match exactly.
    pen.translate(Math.round(2 * spot[0]) / 2 - left, Math.round(2 * spot[1]) / 2 - top);
    paint();
    pen.restore();
  }

  pen.textAlign = 'center';
  pen.strokeStyle = HALO;
  pen.lineWidth = 2.4;
  for (const { anchor, runs, style } of labels) {
    const { size, symbol, badge } = style;
    pen.font = `${size}px "${FONT}"`;
    if (symbol && badge) paintAt(anchor, () => paintSymbol(pen, symbol, badge));
    for (const run of runs) paintAt(run.at, () => paintRun(pen, run, style));
  }
}
