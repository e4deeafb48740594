import { TestPhone } from '../../../dev/testing/TestPhone';
import { readDocument, writeDocument } from './documents';
import { migrateDatabase, MIGRATIONS } from './migrations';

async function createMigratedDatabase() {
  const { database } = (await TestPhone.create()).device;
  await migrateDatabase(database);
  return database;
}

test('a later migration keeps stored data', async () => {
  const database = await createMigratedDatabase();
  await writeDocument(database, 'hasRestored', true);

  await migrateDatabase(database, [...MIGRATIONS, ['ALTER TABLE plans ADD COLUMN note TEXT']]);

  expect(await readDocument(database, 'hasRestored')).toBe(true);
});

test('a failed migration leaves the schema and its version unchanged', async () => {
  const database = await createMigratedDatabase();

  const migration = migrateDatabase(database, [...MIGRATIONS, ['DROP TABLE plans', 'NOT SQL']]);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await database.query('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
  expect(await database.query('SELECT * FROM plans')).toEqual([]);
});

test('a user cached under schema 1 keeps its fields and gains the new ones', async () => {
  const { database } = (await TestPhone.create()).device;
  await migrateDatabase(database, MIGRATIONS.slice(0, 1));
  await database.executeBatch([[`INSERT INTO documents VALUES ('user', '{"birthYear":1998}')`]]);

  await migrateDatabase(database);

  expect(await readDocument(database, 'user')).toMatchObject({
    birthYear: 1998,
    dayStart: '04:00',
    isPregnant: null,
  });
});
