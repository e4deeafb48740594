import '../../dev/testing/nativeSqlite';

import { NativeModules } from 'react-native';

import { eraseDatabase } from '../services/database/erase';
import { migrateDatabase, MIGRATIONS } from '../services/database/migrations';
import { createDatabase } from './database';

const CREATE_NOTES = 'CREATE TABLE notes (id INTEGER PRIMARY KEY, text TEXT)';

test('a query returns the rows that a batch wrote', async () => {
  const database = createDatabase();
  await database.executeBatch([
    [CREATE_NOTES],
    ['INSERT INTO notes VALUES (?, ?), (?, ?)', [1, "it's 🌞", 2, null]],
  ]);
  expect(await database.query('SELECT * FROM notes WHERE id > ?', [0])).toEqual([
    { id: 1, text: "it's 🌞" },
    { id: 2, text: null },
  ]);
});

test('a batch with a failing statement applies nothing', async () => {
  const database = createDatabase();
  await database.executeBatch([[CREATE_NOTES]]);
  const insert = 'INSERT INTO notes (id) VALUES (1)';
  await expect(database.executeBatch([[insert], [insert]])).rejects.toMatchObject({
    message: expect.stringContaining('UNIQUE'),
  });
  expect(await database.query('SELECT * FROM notes')).toEqual([]);
});

test('an empty batch resolves', async () => {
  await expect(createDatabase().executeBatch([])).resolves.toBeUndefined();
});

test('a failing query rejects', async () => {
  await expect(createDatabase().query('SELECT * FROM missing')).rejects.toMatchObject({
    message: expect.stringContaining('no such table'),
  });
});

test('the migrations record their version', async () => {
  const database = createDatabase();
  await migrateDatabase(database);
  expect(await database.query('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

test('erasing leaves no free page that could hold old rows', async () => {
  const database = createDatabase();
  await database.executeBatch([
    [CREATE_NOTES],
    ['INSERT INTO notes VALUES (1, ?)', ['text'.repeat(10_000)]],
  ]);
  await eraseDatabase(database);
  expect(await database.query('PRAGMA freelist_count')).toEqual([{ freelist_count: 0 }]);
});

test('no write-ahead log keeps erased rows', async () => {
  expect(await createDatabase().query('PRAGMA journal_mode')).toEqual([
    { journal_mode: 'truncate' },
  ]);
});

test('the file is in the directory that iOS does not back up', async () => {
  await createDatabase().query('SELECT 1');
  expect(NativeModules.SQLite.open.mock.calls[0][0]).toMatchObject({ dblocation: 'nosync' });
});

test('a failed open is tried again', async () => {
  NativeModules.SQLite.open.mockImplementationOnce((_options: unknown, _succeed, fail) =>
    setImmediate(fail),
  );
  const database = createDatabase();
  await expect(database.query('SELECT 1')).rejects.toThrow('Could not open database');
  expect(await database.query('SELECT 1 AS one')).toEqual([{ one: 1 }]);
});

test('an open that never calls back times out', async () => {
  jest.useFakeTimers();
  NativeModules.SQLite.open.mockImplementationOnce(() => {});
  const outcome = createDatabase()
    .query('SELECT 1')
    .catch((error) => error.message);

  await jest.advanceTimersByTimeAsync(10_000);
  jest.useRealTimers();

  expect(await outcome).toContain('did not open');
});
