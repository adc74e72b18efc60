import { existsSync } from 'node:fs';
import { extractId, ImportError } from '@bjnav/atlas/import';
import { SAMPLE_MAP_ID } from '@bjnav/atlas/pack';
import type { ServerConfig } from '../config';
import { InputError } from '../inputError';
import { downloadExtract } from './download';
import type { Report } from './runImport';
import { type BuiltMap, MapStore } from './store';

export interface MapOptions {
  osm?: string;
  download?: boolean;
  /** An extract that is preferred to the sample, if it exists. */
  fallbackOsm?: string;
}

/** The map to run: `osm`, else `download`, else the one already built, else the fallback, else the sample. */
export async function chooseMap(
  { osm, download, fallbackOsm }: MapOptions,
  { dataDir, extractUrl }: Pick<ServerConfig, 'dataDir' | 'extractUrl'>,
  report: Report,
): Promise<BuiltMap> {
  const store = new MapStore(dataDir, report);
  const built = store.built();
  const previous = built?.info.sample ? null : built;

  async function from(extract: string): Promise<BuiltMap> {
    const id = await extractId(extract).catch((error: unknown) => {
      throw error instanceof ImportError ? new InputError(error.message) : error;
    });
    return built?.info.id === id ? built : store.build(extract);
  }

  // A server that restarts unattended should serve yesterday's map sooner than none.
  function keepPrevious(error: unknown): BuiltMap {
    if (!previous || !(error instanceof InputError)) throw error;
    report(`Warning: ${error.message} The previous map stays in use.`);
    return previous;
  }

  if (osm !== undefined) {
    return from(osm).catch((error: unknown) => {
      if (!previous || !(error instanceof InputError)) throw error;
      throw new InputError(`${error.message} The previous map is unchanged: leave out --osm to use it.`);
    });
  }
  if (download) {
    return downloadExtract(extractUrl, store.downloadFile, report)
      .then(() => from(store.downloadFile))
      .catch(keepPrevious);
  }

  const origin = store.origin();
  if (origin && existsSync(origin)) return from(origin).catch(keepPrevious);
  if (previous) return previous;
  if (fallbackOsm && existsSync(fallbackOsm)) return from(fallbackOsm);
  // Real drivers must never be moved to the sample.
  if (origin) throw new InputError(`The map must be built again, but ${origin} is gone. Pass --osm or --download.`);
  return built?.info.id === SAMPLE_MAP_ID ? built : store.build(null);
}
