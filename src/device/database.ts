import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';

import type { SqlDatabase, SqlValue } from './types';

const DATABASE_NAME = 'aglow.db';

async function openConnection(): Promise<SQLiteDatabase> {
  SQLite.enablePromise(true);
  // On iOS, `default` is Library/LocalDatabase, which the library excludes from backups.
  const connection = await SQLite.openDatabase({ name: DATABASE_NAME, location: 'default' });
  // The library opens a write-ahead log on iOS, in which erased rows would stay readable.
  await connection.executeSql('PRAGMA journal_mode = TRUNCATE');
  return connection;
}

/** Opens the database on first use, and again on the next use if that failed. */
export function createDatabase(): SqlDatabase {
  let connection: Promise<SQLiteDatabase> | null = null;

  function getConnection(): Promise<SQLiteDatabase> {
    connection ??= openConnection().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  }

  return {
    async query<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
      const database = await getConnection();
      const [result] = await database.executeSql(sql, parameters);
      return result.rows.raw();
    },

    async executeBatch(statements) {
      const database = await getConnection();
      // The callback must be synchronous: the transaction commits when it returns.
      await database.transaction((transaction) => {
        statements.forEach(([sql, parameters = []]) => transaction.executeSql(sql, parameters));
      });
    },
  };
}
