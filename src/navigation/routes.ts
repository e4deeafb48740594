import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FaceShape } from '../types/api';

export type PaywallReason = 'scans' | 'chat' | 'plans' | 'yoga' | 'compare';

export type TabParamList = {
  /** A new `openedAt` returns the screen to the current day, at the top. */
  Today: { openedAt: number } | undefined;
  Plan: undefined;
  Yoga: undefined;
  Coach: undefined;
  Progress: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: { mode: 'signIn' | 'signUp' } | undefined;
  PasswordReset: { email: string };
  ProfileSetup: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Scan: undefined;
  Analysing: { scanId: string };
  ScanResult: { scanId: string };
  /** `exerciseId` may also be the id of a yoga routine. */
  ExercisePlayer: { exerciseId: string };
  GuidedRoutine: { date: string; slot: 'morning' | 'night' };
  WeekReview: { weekIndex: number };
  Report: undefined;
  Compare: undefined;
  Paywall: { reason: PaywallReason } | undefined;
  /** With a `scanId`, it ends by building that scan's plan. */
  CareProfile: { scanId: string } | undefined;
  /** `productId` opens that product's sheet. */
  Shelf: { productId?: string } | undefined;
  ProductForm: { productId?: string; label?: string } | undefined;
  LabelCheck: undefined;
  /** Without a `scanId`, it follows the latest scan. `shape` overrides the scan's. */
  StyleGuide: { scanId?: string; shape?: FaceShape };
  StyleCard: { styleId: string };
  SavedStyles: undefined;
  Settings: undefined;
  EditProfile: undefined;
  Email: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
