import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';

import type { SqlDatabase, SqlStatement, SqlValue } from './types';

// This file uses the library's callbacks, because its promise mode never reports a failed open.

// After some failures to open, the library calls neither callback.
const OPEN_TIMEOUT_MS = 10_000;
// On iOS, `default` is Library/LocalDatabase, which the library excludes from backups.
const DATABASE_OPTIONS = { name: 'aglow.db', location: 'default' } as const;

/** A read transaction issues no BEGIN, which some PRAGMA statements would refuse. */
function readRows<Row>(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  return new Promise((resolve, reject) => {
    database.readTransaction((transaction) => {
      transaction.executeSql(sql, parameters, (_transaction, { rows }) => resolve(rows.raw()));
    }, reject);
  });
}

function runTransaction(database: SQLiteDatabase, statements: SqlStatement[]): Promise<void> {
  return new Promise((resolve, reject) => {
    database.transaction(
      (transaction) => {
        statements.forEach(([sql, parameters = []]) => transaction.executeSql(sql, parameters));
      },
      reject,
      () => resolve(),
    );
  });
}

async function openConnection(): Promise<SQLiteDatabase> {
  let timer: ReturnType<typeof setTimeout>;
  const database = await new Promise<SQLiteDatabase>((resolve, reject) => {
    const message = `${DATABASE_OPTIONS.name} did not open within ${OPEN_TIMEOUT_MS} ms.`;
    timer = setTimeout(() => reject(new Error(message)), OPEN_TIMEOUT_MS);
    SQLite.openDatabase(DATABASE_OPTIONS, resolve, reject);
  }).finally(() => clearTimeout(timer));
  // The library opens a write-ahead log on iOS, in which erased rows would stay readable.
  await readRows(database, 'PRAGMA journal_mode = TRUNCATE');
  return database;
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
    query: async (sql, parameters) => readRows(await getConnection(), sql, parameters),
    executeBatch: async (statements) => runTransaction(await getConnection(), statements),
  };
}
