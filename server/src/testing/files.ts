import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { type RulebookData, rulebookSchema } from '@bjnav/core/rules';
import shippedRules from '../../../rules/beijing.json';
import { scratchDir } from './cleanUp';

export const exampleFile = (name: string): string =>
  fileURLToPath(new URL(`../../../docs/examples/${name}`, import.meta.url));

export function scratchFile(name: string, content: string | Uint8Array): string {
  const path = join(scratchDir(), name);
  writeFileSync(path, content);
  return path;
}

/** The release's rules, after `edit`. */
export function editedRules(edit: (rules: RulebookData) => unknown): RulebookData {
  const rules = rulebookSchema.parse(shippedRules);
  edit(rules);
  return rules;
}
