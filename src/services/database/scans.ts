import type { SqlDatabase, SqlStatement } from '../../device/types';
import type { Scan, ScanDetails, ScanSummary } from '../../types/api';

const NO_LIMIT = -1;
// Rows written with schema version 1 lack these fields.
const SUMMARY_DEFAULTS = { secondFaceShape: null, conditions: null };
const DETAILS_DEFAULTS = { findings: null, landmarks: null };

function parseSummary(json: string): ScanSummary {
  return { ...SUMMARY_DEFAULTS, ...JSON.parse(json) };
}

function serialiseDetails({ improvements, findings, geometry, landmarks }: Scan): string {
  return JSON.stringify({ improvements, findings, geometry, landmarks });
}

export function getScanSummary(scan: Scan): ScanSummary {
  return {
    id: scan.id,
    createdAt: scan.createdAt,
    analysisVersion: scan.analysisVersion,
    faceShape: scan.faceShape,
    secondFaceShape: scan.secondFaceShape,
    potentialScore: scan.potentialScore,
    skinClarity: scan.skinClarity,
    jawline: scan.jawline,
    symmetry: scan.symmetry,
    conditions: scan.conditions,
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
  return rows.map((row) => parseSummary(row.summary));
}

export async function readScanDetails(
  database: SqlDatabase,
  scanId: string,
): Promise<ScanDetails | null> {
  const [row] = await database.query<{ summary: string; details: string }>(
    'SELECT summary, details FROM scans WHERE id = ?',
    [scanId],
  );
  return row
    ? { ...parseSummary(row.summary), ...DETAILS_DEFAULTS, ...JSON.parse(row.details) }
    : null;
}

/** Maps each scan's id to its analysis version. */
export async function readScanVersions(database: SqlDatabase): Promise<Map<string, number>> {
  const rows = await database.query<{ id: string; version: number }>(
    'SELECT id, analysis_version AS version FROM scans',
  );
  return new Map(rows.map((row) => [row.id, row.version]));
}

export function writeScans(database: SqlDatabase, scans: Scan[]): Promise<void> {
  return database.executeBatch(
    scans.map(
      (scan): SqlStatement => [
        'INSERT OR REPLACE INTO scans VALUES (?, ?, ?, ?, ?)',
        [
          scan.id,
          Date.parse(scan.createdAt),
          JSON.stringify(getScanSummary(scan)),
          serialiseDetails(scan),
          scan.analysisVersion,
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
