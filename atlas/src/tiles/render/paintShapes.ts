import type { TileAddress } from '@bjnav/core/tiles';
import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import type { Basemap } from '../basemap';
import { partsOf, tileBox } from '../figures';
import { ONE_WAY_ARROW, SHAPE_KINDS, SHAPE_STYLES, type ShapeStyle, widthAt } from '../shapeStyles';
import { trackOf } from '../track';

/** Shapes that are painted in one go. */
interface Batch {
  style: ShapeStyle;
  width: number;
  path: Path2D;
  arrows: Path2D;
}

const LEVELS_ZOOM = 16;
const ARROWS_ZOOM = 17;
const ARROW_SPACING = 150;
const THINNEST_WITH_EDGES = 1.3;
const THINNEST_WITH_ARROWS = 5;
/** Vertices closer than this, in points, are merged. */
const FINEST_STEP = 0.6;
const [SCENERY, TUNNELS, GROUND] = [0, 1, 2];

function trace(path: Path2D, points: number[]): void {
  let [x, y] = points;
  path.moveTo(x, y);
  for (let i = 2; i < points.length; i += 2) {
    if (i + 2 < points.length && Math.abs(points[i] - x) + Math.abs(points[i + 1] - y) < FINEST_STEP) continue;
    path.lineTo((x = points[i]), (y = points[i + 1]));
  }
}

function traceArrows(path: Path2D, points: number[]): void {
  const track = trackOf(points);
  const count = Math.round(track.length / ARROW_SPACING);
  for (let i = 0.5; i < count; i++) {
    const [[tailX, tailY], [x, y]] = [-4, 4].map((offset) => track.at((i * track.length) / count + offset));
    const [dx, dy] = [(x - tailX) / 4, (y - tailY) / 4];
    trace(path, [tailX, tailY, x, y]);
    trace(path, [x - dx - dy * 0.8, y - dy + dx * 0.8, x, y, x - dx + dy * 0.8, y - dy - dx * 0.8]);
  }
}

/** By storey from the scenery up, then by kind. Both lists have gaps. */
function batchShapes(shapes: Basemap['shapes'], ids: number[], { z, x, y }: TileAddress): Batch[][] {
  const corner = tileBox(x, y);
  const storeys: Batch[][] = [];
  for (const id of ids) {
    const style: ShapeStyle = SHAPE_STYLES[SHAPE_KINDS[shapes.kind[id]]];
    const storey = style.edge ? GROUND + (z >= LEVELS_ZOOM ? shapes.level[id] : 0) : SCENERY;
    const batch = ((storeys[storey] ??= [])[shapes.kind[id]] ??= {
      style,
      width: style.widths ? widthAt(style.widths, z) : 0,
      path: new Path2D(),
      arrows: new Path2D(),
    });
    for (const part of partsOf(shapes, id, z)) {
      // The canvas keeps 32-bit floats, which are too coarse for distances from the world's corner.
      const points = part.map((value, i) => value - corner[i % 2]);
      trace(batch.path, points);
      if (shapes.oneWay[id] && z >= ARROWS_ZOOM && batch.width >= THINNEST_WITH_ARROWS)
        traceArrows(batch.arrows, points);
    }
  }
  return storeys;
}

export function paintShapes(pen: SKRSContext2D, shapes: Basemap['shapes'], ids: number[], tile: TileAddress): void {
  function stroke(path: Path2D, colour: string, width: number, cap: 'round' | 'butt', dashes: number[] = []): void {
    pen.strokeStyle = colour;
    pen.lineWidth = width;
    pen.lineCap = cap;
    pen.setLineDash(dashes);
    pen.stroke(path);
  }

  pen.save();
  batchShapes(shapes, ids, tile).forEach((batches, storey) => {
    pen.globalAlpha = storey === TUNNELS ? 0.55 : 1;
    // All the edges of a storey go down before its surfaces, so that roads which meet run into each other.
    batches.forEach(({ style: { edge }, width, path }) => {
      if (!edge) return;
      const edges = width < THINNEST_WITH_EDGES ? 0 : Math.min(1.8, 0.7 + width / 10);
      stroke(path, edge, width + edges, storey === GROUND ? 'round' : 'butt', storey === TUNNELS ? [4, 3] : []);
    });
    batches.forEach(({ style: { colour, edge, widths, dashes }, width, path, arrows }) => {
      if (!widths) {
        pen.fillStyle = colour;
        pen.fill(path);
      } else if (!edge || width >= THINNEST_WITH_EDGES) {
        stroke(path, colour, width, dashes ? 'butt' : 'round', dashes);
        stroke(arrows, ONE_WAY_ARROW, 1, 'round');
      }
    });
  });
  pen.restore();
}
