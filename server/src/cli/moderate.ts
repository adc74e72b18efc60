import { existsSync } from 'node:fs';
import { listComments, removeComment } from '../comments/command';
import { readConfig, type StateOptions } from '../config';
import { type Db, withDatabase } from '../db/database';
import { listFeedback } from '../feedback/command';
import { InputError } from '../inputError';

interface ListOptions extends StateOptions {
  point?: string;
  json?: boolean;
}

/** A mistyped folder must not look like a server on which nobody has posted. */
function withExistingDatabase(options: StateOptions, use: (db: Db) => Promise<void>): Promise<void> {
  const { database } = readConfig(options);
  if (database.kind === 'sqlite' && !existsSync(database.file)) {
    throw new InputError(
      `There is no database at ${database.file}. Pass the server's --data, and --demo for the demo.`,
    );
  }
  return withDatabase(database, use);
}

export const showFeedback = (options: ListOptions): Promise<void> =>
  withExistingDatabase(options, (db) => listFeedback(db, options));

export const showComments = (options: ListOptions): Promise<void> =>
  withExistingDatabase(options, (db) => listComments(db, options));

export const takeDownComment = (id: string, options: StateOptions): Promise<void> =>
  withExistingDatabase(options, (db) => removeComment(db, id));
