import { refOf } from '../database';
import { readerOf, readOne } from '../reading';
import { migrateToFormat2 } from './format-2';
import { migrateToFormat3 } from './format-3';
import { migrateToFormat4 } from './format-4';
import { migrateToFormat5 } from './format-5';
import { formatCollection } from './format.collection';

/** The first takes format 1 to 2, and so on. Each must be safe to run twice, and while people use the app. */
const MIGRATIONS = [migrateToFormat2, migrateToFormat3, migrateToFormat4, migrateToFormat5];

export const CURRENT_FORMAT = MIGRATIONS.length + 1;

/** Runs the migrations that the stored data lacks. After an interruption, run it again. */
export async function migrate() {
  const format = formatCollection.doc({});
  let version = (await readOne(readerOf(), format))?.version ?? 1;
  if (version > CURRENT_FORMAT)
    throw new Error(`The data has format ${version}, which needs a newer release.`);

  for (const migration of MIGRATIONS.slice(version - 1)) {
    await migration();
    await refOf(format).set({ version: ++version });
  }
}
