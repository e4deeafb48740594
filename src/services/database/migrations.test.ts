import { TestPhone } from '../../../dev/testing/TestPhone';
import { readChatPage } from './chat';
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

test.each([
  ['Wash twice a day.', null],
  ['Your lowest score is jawline, at 62.', '(Scores hidden)'],
  ['Since your previous scan, jawline is up (55 to 62).', '(Scores hidden)'],
])('the reply "%s", cached under schema 1, gains the new fields', async (text, hiddenText) => {
  const { database } = (await TestPhone.create()).device;
  await migrateDatabase(database, MIGRATIONS.slice(0, 1));
  const json = JSON.stringify({ role: 'coach', text });
  await database.executeBatch([["INSERT INTO chat_messages VALUES ('id', 0, ?)", [json]]]);

  await migrateDatabase(database);

  expect(await readChatPage(database)).toEqual([
    { role: 'coach', text, textWithoutScores: hiddenText, alternatives: [], actions: [] },
  ]);
});
