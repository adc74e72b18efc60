import type { RulebookData } from '@bjnav/core/rules';
import shippedRules from '../../../rules/beijing.json';
import type { Db } from '../db/database';
import { changeReference } from '../reference/change';

export const SHIPPED_RULES_CHECKED_ON: string = shippedRules.checkedOn;

/** The rules in force, as JSON: the operator's once there has been an import, and until then this release's. */
export async function loadRulesJson(db: Db): Promise<string> {
  const { importedRules } = await db.selectFrom('referenceState').select('importedRules').executeTakeFirstOrThrow();
  return importedRules ?? JSON.stringify(shippedRules);
}

export async function saveRules(db: Db, nowMs: number, rules: RulebookData): Promise<void> {
  await changeReference(db, nowMs, async (transaction) => {
    await transaction
      .updateTable('referenceState')
      .set({ importedRules: JSON.stringify(rules) })
      .execute();
    return { changed: true };
  });
}
