// The child process of map/runImport.
import { writeFileSync } from 'node:fs';
import { ImportError, importExtract } from '@bjnav/atlas/import';
import { encodePack } from '@bjnav/atlas/pack';
import { importSample } from '@bjnav/atlas/sample';
import type { ImportMessage } from '../map/runImport';

const [packFile, extract] = process.argv.slice(2);

function tell(kind: ImportMessage['kind'], text: string): void {
  // A send fails once the server has gone, and then nobody wants the map.
  process.send?.({ kind, text } satisfies ImportMessage, (error: Error | null) => error && process.exit(1));
}

try {
  const { pack, warnings } = extract ? await importExtract(extract, (step) => tell('progress', step)) : importSample();
  for (const warning of warnings) tell('progress', `Warning: ${warning}`);
  writeFileSync(packFile, new Uint8Array(encodePack(pack)));
} catch (error) {
  if (!(error instanceof ImportError)) throw error;
  tell('refusal', error.message);
}
