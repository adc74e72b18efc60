// The child process of map/runImport.
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { Worker } from 'node:worker_threads';
import { ImportError, importExtract } from '@bjnav/atlas/import';
import type { SideStages } from '@bjnav/atlas/import/sideStages';
import { encodePack } from '@bjnav/atlas/pack';
import { importSample } from '@bjnav/atlas/sample';
import type { ImportMessage } from '../map/runImport';
import { entryScript } from '../paths';

const [packFile, extract] = process.argv.slice(2);

function tell(kind: ImportMessage['kind'], text: string): void {
  // A send fails once the server has gone, and then nobody wants the map.
  process.send?.({ kind, text } satisfies ImportMessage, (error: Error | null) => error && process.exit(1));
}

/** The thread starts now, so that its code is loaded by the time that its inputs are ready. */
function onOwnThread<Result>(stage: keyof SideStages): (...inputs: unknown[]) => Promise<Result> {
  const worker = new Worker(entryScript('importWorker'), { workerData: stage });
  // A refused extract never gives it work.
  worker.unref();
  return async (...inputs) => {
    worker.ref();
    worker.postMessage(inputs);
    return (await once(worker, 'message'))[0] as Result;
  };
}

try {
  const { pack, warnings } = extract
    ? await importExtract(extract, {
        onProgress: (step) => tell('progress', step),
        stages: {
          routing: onOwnThread('routing'),
          basemap: onOwnThread('basemap'),
          placeKeys: onOwnThread('placeKeys'),
        },
      })
    : importSample();
  for (const warning of warnings) tell('progress', `Warning: ${warning}`);
  writeFileSync(packFile, new Uint8Array(encodePack(pack)));
} catch (error) {
  if (!(error instanceof ImportError)) throw error;
  tell('refusal', error.message);
}
