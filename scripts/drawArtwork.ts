// Redraws the pictures in app/assets. Run it after changing scripts/artwork, and commit what it writes.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { APP_ICONS } from './artwork/appIcon';
import { MARKERS } from './artwork/markers';
import { APP_DIR } from './build/expo';

for (const { file, pixels, viewBox, shapes } of [...APP_ICONS, ...MARKERS]) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${viewBox}">${shapes}</svg>`;
  const canvas = createCanvas(pixels, pixels);
  canvas.getContext('2d').drawImage(await loadImage(Buffer.from(svg)), 0, 0);
  writeFileSync(join(APP_DIR, 'assets', file), await canvas.encode('png'));
}
