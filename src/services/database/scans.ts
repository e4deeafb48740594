import type { SqlDatabase, SqlStatement } from '../../device/types';
import type { Scan } from '../../types/api';

/** Returns the scans, newest first. */
export async function readScans(database: SqlDatabase): Promise<Scan[]> {
  const rows = await database.query<{ json: string }>(
    'SELECT json FROM scans ORDER BY created_at DESC',
  );
  return rows.map((row) => JSON.parse(row.json));
}

export function replaceScans(database: SqlDatabase, scans: Scan[]): Promise<void> {
  return database.executeBatch([
    ['DELETE FROM scans'],
    ...scans.map(
      (scan): SqlStatement => [
        'INSERT INTO scans VALUES (?, ?, ?)',
        [scan.id, scan.createdAt, JSON.stringify(scan)],
      ],
    ),
  ]);
}
