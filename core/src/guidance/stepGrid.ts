import { type LatLng, type MeasuredLine, positionAt } from '../geo';

// Cells are about 140 m each way, so the nine round a point hold every step within 110 m of it.
const CELL_LAT = 0.00125;
const CELL_LNG = 0.00165;
const SAMPLE_M = 50;
const ROW = 2 ** 19;
const NEIGHBOURS = [-ROW, 0, ROW].flatMap((row) => [row - 1, row, row + 1]);

/** The steps of a line by where they lie, so that a look-up costs the same on a line of any length. */
export type StepGrid = ReadonlyMap<number, readonly number[]>;

const cellOf = ({ lat, lng }: LatLng): number => Math.floor(lat / CELL_LAT) * ROW + Math.floor(lng / CELL_LNG);

export function gridSteps(line: MeasuredLine): StepGrid {
  const grid = new Map<number, number[]>();
  for (let step = 0; step < line.vertices.length - 1; step++) {
    for (let metres = line.alongM[step]; metres < line.alongM[step + 1]; metres += SAMPLE_M) {
      const middleM = (metres + Math.min(metres + SAMPLE_M, line.alongM[step + 1])) / 2;
      const cell = cellOf(positionAt(line, middleM));
      const steps = grid.get(cell) ?? [];
      if (steps.at(-1) !== step) grid.set(cell, [...steps, step]);
    }
  }
  return grid;
}

export function stepsNear(grid: StepGrid, point: LatLng): Set<number> {
  const steps = new Set<number>();
  const cell = cellOf(point);
  for (const offset of NEIGHBOURS) grid.get(cell + offset)?.forEach((step) => steps.add(step));
  return steps;
}
