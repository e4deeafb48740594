import type { SqlDatabase, SqlStatement } from '../../device/types';
import type { Usage, User, Product } from '../../types/api';
import type { PendingStatus, PremiumEnd } from '../../utils/premiumMessages';
import type { HairGroup } from '../../utils/styleCatalogue';

export interface StoredBilling {
  /** `startedAt` is in epoch milliseconds. */
  pendingPurchase: { status: PendingStatus; startedAt: number } | null;
  dismissedPremiumEnd: PremiumEnd | null;
}

/** Single values that the server last confirmed. */
interface Documents {
  user: User;
  usage: Usage;
  products: Product[];
  savedStyleIds: string[];
  /** The style guide's hair choice, which only this phone holds. */
  hairGroup: HairGroup;
  billing: StoredBilling;
  /** True once the member's history has been downloaded in full. */
  hasRestored: boolean;
  plansUpdatedAt: string;
  checklistUpdatedAt: string;
  newestExerciseLogId: string;
  /** The scan that this phone submitted, until it has a result or the member discards it. */
  submittedScanId: string | null;
  lastRejection: { scanId: string; reason: string | null };
}

export async function readDocument<Key extends keyof Documents>(
  database: SqlDatabase,
  key: Key,
): Promise<Documents[Key] | null> {
  const [row] = await database.query<{ json: string }>('SELECT json FROM documents WHERE key = ?', [
    key,
  ]);
  return row ? JSON.parse(row.json) : null;
}

export function createDocumentStatement<Key extends keyof Documents>(
  key: Key,
  value: Documents[Key],
): SqlStatement {
  return ['INSERT OR REPLACE INTO documents VALUES (?, ?)', [key, JSON.stringify(value)]];
}

export function writeDocument<Key extends keyof Documents>(
  database: SqlDatabase,
  key: Key,
  value: Documents[Key],
): Promise<void> {
  return database.executeBatch([createDocumentStatement(key, value)]);
}
