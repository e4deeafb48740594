import type { Database } from 'sql.js';

import type { SqlDatabase, SqlValue } from '../../src/device/types';

/** Adapts sql.js, a real SQLite. `onCommit` runs after each batch and each VACUUM. */
export function createSqlJsDatabase(
  database: Database,
  onCommit: () => Promise<void> = async () => {},
): SqlDatabase {
  return {
    async query<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
      const rows: Row[] = [];
      database.each(
        sql,
        parameters,
        (row) => rows.push(row as Row),
        () => {},
      );
      if (sql === 'VACUUM') {
        await onCommit();
      }
      return rows;
    },
    async executeBatch(statements) {
      database.run('BEGIN');
      try {
        statements.forEach(([sql, parameters]) => database.run(sql, parameters));
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
      await onCommit();
    },
  };
}
