import type { Sql } from '@/data/database';
import { deleteHistory } from '@/data/history';
import type { Environment } from '@/domain/environment';

import { drawWheel } from './drawWheel';

/** Exercises, hidden flags and settings stay. */
export async function resetHistory(db: Sql, env: Environment): Promise<void> {
  await deleteHistory(db);
  await drawWheel(db, 'fresh', env.random);
}
