import { TestPhone } from '../../../dev/testing/TestPhone';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { readScanDetails, readScanVersions } from './scans';

const SUMMARY = { id: 'scan', analysisVersion: 1, faceShape: 'oval', skinClarity: 72 };
const DETAILS = { improvements: [], geometry: { photoWidth: 768 } };

async function upgradeFromFirstSchema() {
  const { database } = (await TestPhone.create()).device;
  await migrateDatabase(database, MIGRATIONS.slice(0, 1));
  const values = ['scan', 0, JSON.stringify(SUMMARY), JSON.stringify(DETAILS)];
  await database.executeBatch([['INSERT INTO scans VALUES (?, ?, ?, ?)', values]]);
  await migrateDatabase(database);
  return database;
}

test('a scan stored with schema 1 opens, with null for the newer fields', async () => {
  const database = await upgradeFromFirstSchema();

  expect(await readScanDetails(database, 'scan')).toEqual({
    ...SUMMARY,
    ...DETAILS,
    secondFaceShape: null,
    conditions: null,
    findings: null,
    landmarks: null,
  });
});

test('a scan stored with schema 1 counts as analysis version 1', async () => {
  const database = await upgradeFromFirstSchema();

  expect(await readScanVersions(database)).toEqual(new Map([['scan', 1]]));
});
