import assert from 'node:assert/strict';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { APP_DIR } from '../build/expo';
import { filesIn, readText } from './files';

/** The parser marks what it could not read, and stands in for a missing token with an empty one. */
const faultsIn = (node: SgNode): SgNode[] =>
  node.kind() === 'ERROR' || node.text() === '' ? [node] : node.children().flatMap(faultsIn);

export function checkSources(): void {
  registerDynamicLanguage({ swift });
  const files = ['modules', 'targets']
    .flatMap((folder) => filesIn(APP_DIR, folder))
    .filter((file) => file.endsWith('.swift'));
  const faults = files.flatMap((file) =>
    faultsIn(parse('swift', readText(APP_DIR, file)).root()).map((node) => `${file}:${node.range().start.line + 1}`),
  );
  assert.deepEqual(faults, [], `Syntax errors at ${faults.join(', ')}`);

  const [inApp, inWidget] = ['modules/trip-activity/ios', 'targets/trip-widget'].map((folder) =>
    readText(APP_DIR, folder, 'TripAttributes.swift'),
  );
  assert.equal(inWidget, inApp, 'The two copies of TripAttributes.swift differ.');
}
