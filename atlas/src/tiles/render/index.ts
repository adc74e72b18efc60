import { TILE_PIXELS, TILE_POINTS, type TileAddress } from '@bjnav/core/tiles';
import { createCanvas } from '@napi-rs/canvas';
import type { Basemap } from '../basemap';
import { figuresIn, tileBox, widen } from '../figures';
import { createLabeller } from '../labels/createLabeller';
import { LAND, SHAPE_REACH } from '../shapeStyles';
import { paintLabels } from './paintLabels';
import { paintShapes } from './paintShapes';
import { toWebp } from './webp';

/** Draws any tile as WebP. It blocks for tens of milliseconds, so a server calls it in a worker. */
export function createTileRenderer({ shapes, names }: Basemap): (tile: TileAddress) => Uint8Array {
  const labelsIn = createLabeller(names);
  const canvas = createCanvas(TILE_PIXELS, TILE_PIXELS);
  const pen = canvas.getContext('2d');

  function clear(): void {
    pen.reset();
    pen.scale(TILE_PIXELS / TILE_POINTS, TILE_PIXELS / TILE_POINTS);
    pen.lineJoin = 'round';
    pen.fillStyle = LAND;
    pen.fillRect(0, 0, TILE_POINTS, TILE_POINTS);
  }
  clear();
  const bareLand = { pixels: Buffer.from(canvas.data()), image: toWebp(canvas) };

  return (tile) => {
    clear();
    paintShapes(pen, shapes, figuresIn(shapes, tile.z, widen(tileBox(tile.x, tile.y), SHAPE_REACH)), tile);
    paintLabels(pen, labelsIn(tile), tile);
    // Encoding costs ten times what painting does, even for a tile that came out empty.
    return canvas.data().equals(bareLand.pixels) ? bareLand.image : toWebp(canvas);
  };
}
