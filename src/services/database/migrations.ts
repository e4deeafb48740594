import type { SqlDatabase, SqlStatement } from '../../device/types';

/** Entry N takes the database from version N to N + 1. Never edit a released entry. */
export const MIGRATIONS: string[][] = [
  [
    'CREATE TABLE documents (key TEXT PRIMARY KEY, json TEXT NOT NULL)',

    `CREATE TABLE scans (
      id TEXT PRIMARY KEY, created_at INTEGER NOT NULL, summary TEXT NOT NULL, details TEXT NOT NULL
    )`,
    'CREATE INDEX scans_created_at ON scans (created_at)',

    'CREATE TABLE plans (id TEXT PRIMARY KEY, created_at INTEGER NOT NULL, json TEXT NOT NULL)',
    `CREATE TABLE task_states (
      id TEXT PRIMARY KEY, plan_id TEXT NOT NULL, date TEXT NOT NULL, done INTEGER NOT NULL
    )`,
    'CREATE INDEX task_states_plan_date ON task_states (plan_id, date, done)',

    `CREATE TABLE exercise_logs (
      id TEXT PRIMARY KEY, exercise_id TEXT NOT NULL, completed_at INTEGER NOT NULL
    )`,
    'CREATE INDEX exercise_logs_completed_at ON exercise_logs (completed_at)',

    `CREATE TABLE chat_messages (
      id TEXT PRIMARY KEY, created_at INTEGER NOT NULL, json TEXT NOT NULL
    )`,
    'CREATE INDEX chat_messages_created_at ON chat_messages (created_at)',
    'CREATE TABLE unsent_chat_messages (id TEXT PRIMARY KEY, json TEXT NOT NULL)',
  ],
  [
    // Prepends the new fields to the cached user. Android's SQLite can lack the JSON functions.
    `UPDATE documents SET json = '{
      "dayStart": "04:00", "concern": null, "hasSensitiveSkin": null, "isPregnant": null,
      "usesPrescription": null, "isEmailConfirmed": true, "hasPassword": true,
      "isPremiumRefunded": false,' || substr(json, 2) WHERE key = 'user'`,
  ],
  ['ALTER TABLE scans ADD COLUMN analysis_version INTEGER NOT NULL DEFAULT 1'],
  [
    'ALTER TABLE exercise_logs ADD COLUMN practised_seconds INTEGER',
    // Downloads the logs again, with the times that an already updated phone has sent.
    "DELETE FROM documents WHERE key = 'newestExerciseLogId'",
  ],
  [
    'ALTER TABLE task_states ADD COLUMN slot TEXT',
    'ALTER TABLE task_states ADD COLUMN is_optional INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE task_states ADD COLUMN changed_at INTEGER',
    'ALTER TABLE task_states ADD COLUMN utc_offset INTEGER',
    // The next sync downloads every plan again, which fills the new columns.
    "DELETE FROM documents WHERE key = 'plansUpdatedAt'",
  ],
  [
    // The patterns are the four ways in which a cached reply can state a score.
    `UPDATE chat_messages SET json = '{"alternatives": [], "actions": [], "textWithoutScores": ' ||
      CASE WHEN json GLOB '*"role":"coach"*' AND (
        json GLOB '*skin clarity [0-9]*' OR json GLOB '*, at [0-9]*' OR
        json GLOB '*score is [0-9]*' OR json GLOB '*([0-9]* to [0-9]*)*'
      ) THEN '"(Scores hidden)"' ELSE 'null' END || ',' || substr(json, 2)`,
  ],
];

/** Applies each missing migration in one transaction with its version number. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: string[][] = MIGRATIONS,
): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  for (let version = row?.user_version ?? 0; version < migrations.length; version += 1) {
    const statements = [...(migrations[version] ?? []), `PRAGMA user_version = ${version + 1}`];
    await database.executeBatch(statements.map((sql): SqlStatement => [sql]));
  }
}
