import { existsSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { decodePack, type MapInfo, readPackFile, UnreadablePackError } from '@bjnav/atlas/pack';
import { replaceFile } from './replaceFile';
import { type Report, runImport } from './runImport';

export interface BuiltMap {
  memory: SharedArrayBuffer;
  info: MapInfo;
}

/** The map's files in the data folder: the pack, the path of the extract that it came from, and the last download. */
export class MapStore {
  readonly downloadFile: string;
  private readonly packFile: string;
  private readonly originFile: string;

  constructor(
    dataDir: string,
    private readonly report: Report,
  ) {
    this.downloadFile = join(dataDir, 'map', 'download.osm.pbf');
    this.packFile = join(dataDir, 'map', 'map.pack');
    this.originFile = join(dataDir, 'map', 'origin.txt');
  }

  /** Null when there is no pack that this release can read. */
  built(): BuiltMap | null {
    try {
      return existsSync(this.packFile) ? this.read() : null;
    } catch (error) {
      if (!(error instanceof UnreadablePackError)) throw error;
      this.report(error.message);
      return null;
    }
  }

  /** The extract that was last imported, which may since have changed or gone. */
  origin(): string | null {
    return existsSync(this.originFile) ? readFileSync(this.originFile, 'utf8') : null;
  }

  /** Builds the pack of an extract, or of the sample. Until it succeeds, the previous pack is untouched. */
  async build(extract: string | null): Promise<BuiltMap> {
    this.report(extract ? `Building the map from ${extract}` : 'Building the sample map');
    await replaceFile(this.packFile, async (unfinished) => {
      await runImport(extract, unfinished, this.report);
      // Noted first, so that after a kill between the two steps the next start finishes the job.
      if (extract) await replaceFile(this.originFile, (note) => writeFile(note, resolve(extract)));
    });
    return this.read();
  }

  private read(): BuiltMap {
    const memory = readPackFile(this.packFile);
    return { memory, info: decodePack(memory).info };
  }
}
