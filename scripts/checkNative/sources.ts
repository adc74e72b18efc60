import assert from 'node:assert/strict';
import { extname } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { APP_DIR } from '../build/expo';
import { filesIn, readText } from './files';

const GRAMMARS = { '.swift': swift, '.kt': kotlin };

/** The parser marks what it could not read, and stands in for a missing token with an empty one. */
const faultsIn = (node: SgNode): SgNode[] =>
  node.kind() === 'ERROR' || node.text() === '' ? [node] : node.children().flatMap(faultsIn);

export function checkSources(): void {
  registerDynamicLanguage(GRAMMARS);
  const files = ['modules', 'targets']
    .flatMap((folder) => filesIn(APP_DIR, folder))
    .filter((file) => extname(file) in GRAMMARS);
  const faults = files.flatMap((file) =>
    faultsIn(parse(extname(file), readText(APP_DIR, file)).root()).map(
      (node) => `${file}:${node.range().start.line + 1}`,
    ),
  );
  assert.deepEqual(faults, [], `Syntax errors at ${faults.join(', ')}`);

  const [inApp, inWidget] = ['modules/trip-activity/ios', 'targets/trip-widget'].map((folder) =>
    readText(APP_DIR, folder, 'TripAttributes.swift'),
  );
  assert.equal(inWidget, inApp, 'The two copies of TripAttributes.swift differ.');
}
