import type { SqlDatabase, SqlStatement } from '../../device/types';

/** Empties every table, then rebuilds the file, which drops the text of rows deleted earlier. */
export async function eraseDatabase(database: SqlDatabase): Promise<void> {
  const tables = await database.query<{ name: string }>(
    `SELECT name FROM sqlite_master
     WHERE type = 'table' AND name NOT LIKE 'sqlite_%' AND name != 'android_metadata'`,
  );
  await database.executeBatch(tables.map(({ name }): SqlStatement => [`DELETE FROM ${name}`]));
  await database.query('VACUUM');
}
