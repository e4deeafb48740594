import type { SqlDatabase, SqlStatement } from '../../device/types';
import type { ExerciseLog } from '../../types/api';

const RECENT_LOG_COUNT = 50;

export interface StoredExerciseLogs {
  totalCount: number;
  totalPractisedSeconds: number;
  recent: ExerciseLog[];
}

interface ExerciseLogRow {
  id: string;
  exercise_id: string;
  completed_at: number;
  practised_seconds: number | null;
}

export async function readExerciseLogs(database: SqlDatabase): Promise<StoredExerciseLogs> {
  const [[total], rows] = await Promise.all([
    database.query<{ count: number; seconds: number | null }>(
      'SELECT COUNT(*) AS count, SUM(practised_seconds) AS seconds FROM exercise_logs',
    ),
    database.query<ExerciseLogRow>(
      'SELECT * FROM exercise_logs ORDER BY completed_at DESC LIMIT ?',
      [RECENT_LOG_COUNT],
    ),
  ]);
  return {
    totalCount: total?.count ?? 0,
    totalPractisedSeconds: total?.seconds ?? 0,
    recent: rows.map((row) => ({
      id: row.id,
      exerciseId: row.exercise_id,
      completedAt: new Date(row.completed_at).toISOString(),
      practisedSeconds: row.practised_seconds,
    })),
  };
}

export function createExerciseLogStatement(log: ExerciseLog): SqlStatement {
  return [
    'INSERT OR REPLACE INTO exercise_logs VALUES (?, ?, ?, ?)',
    [log.id, log.exerciseId, Date.parse(log.completedAt), log.practisedSeconds ?? null],
  ];
}
