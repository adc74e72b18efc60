import type { Vertex } from '@bjnav/core/geo';
import type { OsmElement } from '../import/elements';
import { SAMPLE_BOUNDARIES, SAMPLE_LAKES, SAMPLE_PARKS } from './areaTable';
import { drawRoads } from './drawRoads';
import { SAMPLE_LANDMARKS } from './landmarkTable';
import { readShape, Sketch } from './sketch';

const closedShape = (outline: string): Vertex[] => [...readShape(outline), readShape(outline)[0]];

/** A schematic Beijing, as the elements that an extract of it would hold. */
export function sampleElements(): OsmElement[] {
  const sketch = new Sketch();
  drawRoads(sketch);
  for (const [name, level, outline] of SAMPLE_BOUNDARIES) {
    sketch.boundary(closedShape(outline), { type: 'boundary', boundary: 'administrative', admin_level: level, name });
  }
  for (const [name, outline] of SAMPLE_PARKS) sketch.way(closedShape(outline), { leisure: 'park', name });
  for (const [name, outline] of SAMPLE_LAKES) sketch.way(closedShape(outline), { natural: 'water', name });
  for (const [tags, landmarks] of SAMPLE_LANDMARKS) {
    for (const landmark of landmarks.split('\n')) {
      const [name, position, ...english] = landmark.trim().split(' ');
      sketch.node(readShape(position)[0], { ...tags, name, 'name:en': english.join(' ') });
    }
  }
  return sketch.finish();
}
