/** The library's JavaScript runs unchanged. Only its native module is replaced, by a real SQLite. */
import { NativeModules } from 'react-native';
import SQLite from 'react-native-sqlite-storage';
import initSqlJs, { type Database, type SqlValue } from 'sql.js';

type Callback = (result?: unknown) => void;
type NativeStatement = { sql: string; params: SqlValue[] };

function executeStatement(sqlite: Database, { sql, params }: NativeStatement) {
  try {
    const rows: unknown[] = [];
    sqlite.each(sql, params, (row) => rows.push(row), jest.fn());
    return { type: 'success', result: { rows } };
  } catch (error) {
    return { type: 'error', result: { message: (error as Error).message } };
  }
}

beforeEach(async () => {
  const sqlite = new (await initSqlJs()).Database();
  NativeModules.SQLite = {
    open: jest.fn((_options, succeed: Callback) => setImmediate(succeed)),
    delete: (_options: unknown, succeed: Callback) => succeed(),
    backgroundExecuteSqlBatch: ({ executes }: { executes: NativeStatement[] }, succeed: Callback) =>
      setImmediate(() => succeed(executes.map((statement) => executeStatement(sqlite, statement)))),
  };
});

afterEach(() => SQLite.deleteDatabase({ name: 'aglow.db', location: 'default' }));
