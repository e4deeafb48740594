import type { SqlDatabase, SqlStatement } from '../../device/types';

/** Empties every table, and overwrites the freed pages. */
export async function eraseDatabase(database: SqlDatabase): Promise<void> {
  await database.query('PRAGMA secure_delete = ON');
  const tables = await database.query<{ name: string }>(
    `SELECT name FROM sqlite_master
     WHERE type = 'table' AND name NOT LIKE 'sqlite_%' AND name != 'android_metadata'`,
  );
  await database.executeBatch(tables.map(({ name }): SqlStatement => [`DELETE FROM ${name}`]));
}
