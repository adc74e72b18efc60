import { listComments, removeComment } from '../comments/command';
import { readConfig, type StateOptions } from '../config';
import { withDatabase } from '../db/database';
import { listFeedback } from '../feedback/command';

interface ListOptions extends StateOptions {
  point?: string;
  json?: boolean;
}

export const showFeedback = (options: ListOptions): Promise<void> =>
  withDatabase(readConfig(options).database, (db) => listFeedback(db, options));

export const showComments = (options: ListOptions): Promise<void> =>
  withDatabase(readConfig(options).database, (db) => listComments(db, options));

export const takeDownComment = (id: string, options: StateOptions): Promise<void> =>
  withDatabase(readConfig(options).database, (db) => removeComment(db, id));
