import type { components } from './api.generated';

export type Schemas = components['schemas'];

export type User = Schemas['UserResponse'];
export type Session = Schemas['SessionResponse'];
export type Usage = Schemas['UsageResponse'];
export type Scan = Schemas['ScanResponse'];
export type ScanDetails = Omit<Scan, 'status' | 'errorReason' | 'photoUrl'>;
export type ScanSummary = Omit<ScanDetails, 'improvements' | 'findings' | 'geometry' | 'landmarks'>;
export type Plan = Schemas['PlanResponse'];
export type Task = Schemas['TaskResponse'];
export type Habit = Schemas['HabitResponse'];
export type PlanChange = Schemas['ChangeSyncRequest']['changes'][number];
export type ExerciseLog = Schemas['ExerciseLogEntry'];
export type ChatMessage = Schemas['ChatMessageResponse'];
export type Tick = Schemas['Tick'];
export type ErrorCode = Schemas['ErrorResponse']['code'];
export type FieldErrorCode = NonNullable<Schemas['ErrorResponse']['fieldErrors']>[string];
export type Product = Schemas['ProductResponse'];
export type ProductFields = Schemas['ProductFields'];
export type ProductChange = Schemas['ProductChange'];
export type SavedStyleChange = Schemas['SavedStyleChange'];
export type FaceShape = Schemas['FaceShape'];
export type LabelCheck = Schemas['LabelCheckResponse'];
/** The answer to `ownership_proof_required`. */
export type AddressClaim = Pick<
  Schemas['IdentitySignInRequest'],
  'ownershipProof' | 'startsNewAccount'
>;
