import { fork } from 'node:child_process';
import { once } from 'node:events';
import { InputError } from '../inputError';
import { entryScript } from '../paths';

/** Tells the operator how a long step is going. */
export type Report = (line: string) => void;

export type ImportMessage = { kind: 'progress' | 'refusal'; text: string };

/** Writes the pack of an extract, or of the sample. The child process takes the importer's memory with it when it ends. */
export async function runImport(extract: string | null, packFile: string, report: Report): Promise<void> {
  const child = fork(entryScript('importMap'), extract ? [packFile, extract] : [packFile], { execArgv: [] });
  let refusal: string | undefined;
  child.on('message', ({ kind, text }: ImportMessage) => (kind === 'refusal' ? (refusal = text) : report(`  ${text}`)));
  const [status, signal] = await once(child, 'close');
  if (refusal) throw new InputError(refusal);
  if (status !== 0) {
    throw new InputError(signal ? `The import was ended by ${signal}. It may need more memory.` : 'The import failed.');
  }
}
