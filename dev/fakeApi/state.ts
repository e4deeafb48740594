import type {
  ChatMessage,
  ExerciseLog,
  Plan,
  Scan,
  Schemas,
  Usage,
  User,
  Product,
} from '../../src/types/api';
import { createUsage, createUser } from './samples';

/** The data of the fake API's one member. Lists are newest first. */
export interface FakeState {
  user: User;
  accessToken: string;
  /** Null makes a refresh fail, as for an expired session. */
  refreshToken: string | null;
  isDeleted: boolean;
  identityProviders: Schemas['IdentityProvider'][];
  usage: Usage;
  scans: Scan[];
  /** Overrides the result of each upload, such as `{ status: 'rejected' }`. */
  scanOutcome: Partial<Scan>;
  plans: Plan[];
  checklistTasks: Schemas['ChecklistTaskResponse'][];
  products: Product[];
  savedStyleIds: string[];
  exerciseLogs: ExerciseLog[];
  chatMessages: ChatMessage[];
}

export function createFakeState(): FakeState {
  return {
    user: createUser(),
    accessToken: 'fake-access-token',
    refreshToken: 'fake-refresh-token',
    isDeleted: false,
    identityProviders: ['apple', 'google'],
    usage: createUsage(),
    scans: [],
    scanOutcome: {},
    plans: [],
    checklistTasks: [],
    products: [],
    savedStyleIds: [],
    exerciseLogs: [],
    chatMessages: [],
  };
}
