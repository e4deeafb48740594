import type { SqlDatabase, SqlStatement } from '../../device/types';
import type { Scan, ScanDetails, ScanSummary } from '../../types/api';

const NO_LIMIT = -1;

export function getScanSummary(scan: Scan): ScanSummary {
  return {
    id: scan.id,
    createdAt: scan.createdAt,
    analysisVersion: scan.analysisVersion,
    faceShape: scan.faceShape,
    potentialScore: scan.potentialScore,
    skinClarity: scan.skinClarity,
    jawline: scan.jawline,
    symmetry: scan.symmetry,
    changeThresholds: scan.changeThresholds,
  };
}

/** Returns the newest `limit` scans, newest first. */
export async function readScanSummaries(
  database: SqlDatabase,
  limit = NO_LIMIT,
): Promise<ScanSummary[]> {
  const rows = await database.query<{ summary: string }>(
    'SELECT summary FROM scans ORDER BY created_at DESC LIMIT ?',
    [limit],
  );
  return rows.map((row) => JSON.parse(row.summary));
}

export async function readScanDetails(
  database: SqlDatabase,
  scanId: string,
): Promise<ScanDetails | null> {
  const [row] = await database.query<{ summary: string; details: string }>(
    'SELECT summary, details FROM scans WHERE id = ?',
    [scanId],
  );
  return row ? { ...JSON.parse(row.summary), ...JSON.parse(row.details) } : null;
}

export async function readScanIds(database: SqlDatabase): Promise<string[]> {
  return (await database.query<{ id: string }>('SELECT id FROM scans')).map((row) => row.id);
}

export function writeScans(database: SqlDatabase, scans: Scan[]): Promise<void> {
  return database.executeBatch(
    scans.map(
      (scan): SqlStatement => [
        'INSERT OR REPLACE INTO scans VALUES (?, ?, ?, ?)',
        [
          scan.id,
          Date.parse(scan.createdAt),
          JSON.stringify(getScanSummary(scan)),
          JSON.stringify({ improvements: scan.improvements, geometry: scan.geometry }),
        ],
      ],
    ),
  );
}

export function deleteScanRows(database: SqlDatabase, scanIds: string[]): Promise<void> {
  return database.executeBatch(
    scanIds.map((scanId): SqlStatement => ['DELETE FROM scans WHERE id = ?', [scanId]]),
  );
}
