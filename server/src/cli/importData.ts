import { existsSync } from 'node:fs';
import { readRulebook, rotationEnd } from '@bjnav/core/rules';
import { readConfig, type StateOptions } from '../config';
import { describeDatabase, withDatabase } from '../db/database';
import { InputError, locating, quoted } from '../inputError';
import { readDatum } from '../points/import/datum';
import { readPoints } from '../points/import/readPoints';
import { hasDerivedPoints, savePoints } from '../points/store';
import { readRules } from '../rules/readRules';
import { loadRulesJson, saveRules } from '../rules/store';
import { ruleWarnings } from '../rules/warnings';
import { readTextFile } from '../tables/readTextFile';

export interface PointOptions extends StateOptions {
  datum: string;
  encoding: string;
  replace?: boolean;
}

const IGNORED_COLUMNS_SHOWN = 20;

async function tellWhereSaved(options: StateOptions): Promise<void> {
  const { database } = readConfig(options);
  console.log(`Saved in ${describeDatabase(database)}. Servers on it need no restart.`);
  if (!(await withDatabase(database, hasDerivedPoints))) {
    console.error('Warning: no server has used this database. If yours is running, pass its --data and DATABASE_URL.');
  }
  const demo = readConfig({ ...options, demo: true }).database;
  if (!options.demo && demo.kind === 'sqlite' && existsSync(demo.file)) {
    console.error('Note: the demo, which `npm start` runs, has its own database. Add --demo to import into that.');
  }
}

export async function importPoints(file: string, options: PointOptions): Promise<void> {
  const datum = locating('--datum', () => readDatum(options.datum));
  const text = readTextFile(file, options.encoding);
  const { points, ignored } = locating(file, () => readPoints(text, datum));
  if (points.length === 0 && !options.replace) throw new InputError(`${file} holds no points.`);

  const { added, updated, removed } = await withDatabase(readConfig(options).database, (db) =>
    savePoints(db, Date.now(), points, options.replace ? ['operator'] : []),
  );
  const unchanged = points.length - added - updated;
  console.log(`Points: ${added} added, ${updated} updated, ${unchanged} unchanged, ${removed} removed.`);
  if (ignored.length > 0) {
    console.error(
      `Warning: these columns were ignored: ${ignored.slice(0, IGNORED_COLUMNS_SHOWN).map(quoted).join(', ')}.`,
    );
  }
  await tellWhereSaved(options);
}

export async function importRules(file: string, options: StateOptions): Promise<void> {
  const text = readTextFile(file);
  const imported = locating(file, () => readRules(text));
  const before = await withDatabase(readConfig(options).database, async (db) => {
    const replaced = readRulebook(JSON.parse(await loadRulesJson(db)));
    await saveRules(db, Date.now(), imported);
    return replaced;
  });

  console.log(
    `Rules: ${imported.rules.length}, with the tail rotation to ${rotationEnd(imported.calendar) ?? 'no date'}.`,
  );
  const dropped = before.rules.map(({ id }) => id).filter((id) => !imported.rules.some((rule) => rule.id === id));
  if (dropped.length > 0) console.error(`Warning: these rules no longer apply: ${dropped.join(', ')}.`);
  for (const warning of ruleWarnings(readRulebook(imported), Date.now())) console.error(`Warning: ${warning}`);
  await tellWhereSaved(options);
}
