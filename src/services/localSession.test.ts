import initSqlJs from 'sql.js';

import { createSqlJsDatabase } from '../../dev/standIns/sqlJsDatabase';
import { createEnvironment } from '../../dev/testing/launch';
import { createServices } from '.';
import { deleteUnsentMessage, writeUnsentMessage } from './database/chat';
import { eraseLocalSession, openLocalSession } from './localSession';

const TEXT = 'a private message';

async function openWithMessage() {
  const { phone, api } = await createEnvironment();
  const file = new (await initSqlJs()).Database();
  const database = createSqlJsDatabase(file);
  const services = createServices({ ...phone.device, database }, api.connection);
  await openLocalSession(services);
  await writeUnsentMessage(database, { id: '1', text: TEXT.repeat(1000), createdAt: '' });
  const readFile = () => Buffer.from(file.export()).toString('latin1');
  return { services, database, readFile };
}

test('a deleted row is not readable in the database file', async () => {
  const { database, readFile } = await openWithMessage();

  await deleteUnsentMessage(database, '1');

  expect(readFile().includes(TEXT)).toBe(false);
});

test('erasing also removes the text of a row that version 1.0.0 deleted', async () => {
  const { services, database, readFile } = await openWithMessage();
  await database.query('PRAGMA secure_delete = OFF');
  await deleteUnsentMessage(database, '1');

  await eraseLocalSession(services);

  expect(readFile().includes(TEXT)).toBe(false);
});
