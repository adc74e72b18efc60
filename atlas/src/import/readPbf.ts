import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { OsmElement } from './elements';
import { Extract } from './extract';
import { ImportError } from './importError';

interface PbfHeader {
  type?: undefined;
  osmosis_replication_timestamp: number;
}

// The parser throws from inside write(). Fed by a generator, that rejects the pipeline; piped, it would be uncaught.
async function* chunksOf(file: string): AsyncGenerator<Buffer> {
  yield* createReadStream(file);
}

export async function readPbf(file: string): Promise<{ extract: Extract; date: string | null }> {
  const extract = new Extract();
  let dateS = 0;
  try {
    await pipeline(chunksOf(file), new OSMTransform(), async (batches: AsyncIterable<(OsmElement | PbfHeader)[]>) => {
      for await (const batch of batches) {
        for (const item of batch) {
          if (item.type) extract.add(item);
          else dateS = item.osmosis_replication_timestamp;
        }
      }
    });
  } catch (cause) {
    throw new ImportError(`${file} is truncated, damaged or not an OpenStreetMap .osm.pbf file.`, { cause });
  }
  return { extract, date: dateS ? new Date(dateS * 1000).toISOString().slice(0, 10) : null };
}
