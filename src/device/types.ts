import type { ComponentType, ReactNode, Ref, RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

import type { CameraViewProps, MirrorViewProps } from './cameraTypes';

export type Unsubscribe = () => void;

export interface PagerHandle {
  setPage(index: number): void;
}

export interface PagerViewProps {
  ref?: Ref<PagerHandle>;
  onPageChange(index: number): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export interface GradientViewProps {
  colors: readonly string[];
  /** Fractions of the view's size. */
  start: { x: number; y: number };
  end: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
}

export interface TimePickerViewProps {
  label: string;
  /** "HH:MM" */
  value: string;
  onChange(value: string): void;
}

/** `denied` can still be requested; `blocked` can only be changed in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permission {
  check(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface PhotoTools {
  /** Resolves to the sharpest JPEG of a burst, and deletes the others. */
  keepSharpest(uris: string[]): Promise<string>;
  /** Resolves to a temporary URI, or null when the member cancels. */
  pickFromGallery(): Promise<string | null>;
  /**
   * Resolves to the URI of an upright JPEG, at most 1024 px on its long side, at quality 0.8.
   * Deletes the temporary photo at `uri`.
   */
  resizeForUpload(uri: string): Promise<string>;
  /** Resolves to each face's width as a fraction of the width of a resized photo. */
  detectFaceWidths(uri: string): Promise<number[]>;
}

/** Photos are addressed by file name, because the iOS container path changes on update. */
export interface PhotoFiles {
  /** Moves the temporary photo at `sourceUri`; from then on, use `getUri`. */
  save(sourceUri: string, fileName: string): Promise<void>;
  /** Resolves to null when the file does not exist. */
  getUri(fileName: string): Promise<string | null>;
  appendToForm(form: FormData, fieldName: string, fileName: string): Promise<void>;
  remove(fileName: string): Promise<void>;
  removeAll(): Promise<void>;
}

export interface AppLock {
  /** Whether the phone has a screen lock to authenticate with. */
  isAvailable(): Promise<boolean>;
  /** Shows the system's prompt. Resolves to false when the member cancels it. */
  authenticate(): Promise<boolean>;
  setContentHiddenInTaskSwitcher(isHidden: boolean): void;
}

export interface FileSharing {
  shareText(text: string): Promise<void>;
  /**
   * Downloads `url` to a temporary file and resolves to the HTTP status. On 200, it first offers
   * the file in the share sheet, then deletes it.
   */
  shareDownload(url: string, headers: Record<string, string>, fileName: string): Promise<number>;
  /** Offers a PNG of the mounted `view` in the share sheet, then deletes it. */
  sharePicture(view: RefObject<View | null>, fileName: string): Promise<void>;
}

export interface SecretStorage {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

export type SqlValue = string | number | null;
export type SqlStatement = [sql: string, parameters?: SqlValue[]];

/** Android 8 ships SQLite 3.18, so statements use no UPSERT, JSON or window functions. */
export interface SqlDatabase {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Applies all of `statements` or none. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. Unknown counts as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
  checkIsOnline(): Promise<boolean>;
}

export interface Haptics {
  playLight(): void;
  playSuccess(): void;
}

export interface Speech {
  /** Replaces the current utterance. Resolves once `text` is queued, not when it ends. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}

export interface ScreenWakeLock {
  acquire(): void;
  release(): void;
}

export interface DeviceLocale {
  getTimeZone(): string;
  /** An ISO 3166-1 alpha-2 code. */
  getRegion(): string;
}

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  timestamp: number;
}

export interface Notifications {
  permission: Permission;
  /** Replaces every scheduled notification with these one-off notifications. */
  replaceAll(notifications: ScheduledNotification[]): Promise<void>;
  subscribeToPress(listener: () => void): Unsubscribe;
}

export type StoreName = 'apple' | 'google';

export interface Offer {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the store, in the member's currency. */
  displayPrice: string;
  price: number;
}

export interface StorePurchase {
  store: StoreName;
  transactionId: string;
  receipt: string;
}

export type PurchaseOutcome =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' | 'cancelled' | 'alreadyOwned' };

export interface Billing {
  getOffers(): Promise<Offer[]>;
  /** `userId` becomes the purchase's account token. Rejects when the store fails. */
  purchase(offerId: string, userId: string): Promise<PurchaseOutcome>;
  /** Asks the store for the account's purchases; it may show a store sign-in. */
  restore(): Promise<StorePurchase[]>;
  /** Purchases that the server may not have recorded: approved later, renewed or interrupted. */
  getUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Whether a purchase awaits approval or payment. Null when the store does not say. */
  hasPendingPurchase(): Promise<boolean | null>;
  /** Reports the approvals, renewals and refunds that arrive while the app is open. */
  subscribeToUpdates(listener: (purchase: StorePurchase) => void): Unsubscribe;
  /** Call only after the server has recorded or refused `purchase`. */
  finish(purchase: StorePurchase): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
}

export interface IdentityCredential {
  identityToken: string;
  /** The raw nonce. Apple's token carries its SHA-256 in hex; Google's carries it unchanged. */
  nonce: string;
  /** Apple only. */
  authorizationCode?: string;
  /** Apple only, and only the first time that the member signs in to this app. */
  givenName?: string | null;
}

export interface IdentityProvider {
  /** Resolves to null when the member cancels. */
  signIn(): Promise<IdentityCredential | null>;
}

/** Everything that needs a native library. An entry point passes these to `App`. */
export interface DeviceAdapters {
  CameraView: ComponentType<CameraViewProps>;
  MirrorView: ComponentType<MirrorViewProps>;
  PagerView: ComponentType<PagerViewProps>;
  GradientView: ComponentType<GradientViewProps>;
  TimePickerView: ComponentType<TimePickerViewProps>;
  appLock: AppLock;
  billing: Billing;
  cameraPermission: Permission;
  database: SqlDatabase;
  fileSharing: FileSharing;
  haptics: Haptics;
  /** A provider that this build or platform lacks is absent. */
  identityProviders: { apple?: IdentityProvider; google?: IdentityProvider };
  keyValueStorage: KeyValueStorage;
  locale: DeviceLocale;
  network: NetworkMonitor;
  notifications: Notifications;
  photoFiles: PhotoFiles;
  photoTools: PhotoTools;
  screenWakeLock: ScreenWakeLock;
  secretStorage: SecretStorage;
  speech: Speech;
}
