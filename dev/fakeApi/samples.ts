/** Canned records for the fake API and for tests. */
import { v4 as createUuid } from 'uuid';

import type { Scan, Schemas, Usage, User } from '../../src/types/api';
import { PORTRAIT_GEOMETRY, PORTRAIT_LANDMARKS, PORTRAIT_MARKS } from './portraitGeometry';

const DAY_MS = 86_400_000;

export function createUser(overrides: Partial<User> = {}): User {
  const now = new Date().toISOString();
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'member@example.com',
    isEmailConfirmed: true,
    hasPassword: true,
    displayName: 'Member',
    birthYear: 1998,
    isMinor: false,
    skinType: 'combination',
    goals: ['skin'],
    timeZone: 'UTC',
    photoConsent: true,
    hideScores: false,
    morningReminder: null,
    nightReminder: null,
    dayStart: '04:00',
    concern: null,
    hasSensitiveSkin: null,
    isPregnant: null,
    usesPrescription: null,
    disclaimerAcceptedAt: now,
    isPremium: false,
    premiumUntil: null,
    isPremiumRefunded: false,
    createdAt: now,
    ...overrides,
  };
}

export function createUsage(overrides: Partial<Usage> = {}): Usage {
  return {
    scanLimit: 1,
    scansLeft: 1,
    nextScanAt: null,
    chatLimit: 10,
    chatMessagesLeft: 10,
    chatResetsAt: new Date(Date.now() + DAY_MS).toISOString(),
    ...overrides,
  };
}

export function createConditions(
  overrides: Partial<Schemas['CaptureConditions']> = {},
): Schemas['CaptureConditions'] {
  return {
    brightness: 0.6,
    sideLight: 0,
    isLightEven: true,
    faceWidth: 0.47,
    yawDegrees: 0,
    pitchDegrees: 0,
    expression: 0,
    ...overrides,
  };
}

export function createScan(overrides: Partial<Scan> = {}): Scan {
  return {
    id: createUuid(),
    status: 'done',
    errorReason: null,
    photoUrl: '/static/portraits/portrait.jpg',
    analysisVersion: 2,
    faceShape: 'oval',
    secondFaceShape: null,
    skinClarity: 72,
    jawline: 76,
    symmetry: 88,
    potentialScore: 81,
    improvements: [
      { area: 'skin', priority: 1, note: 'Some redness on the cheeks. A gentle cleanser helps.' },
      { area: 'puffiness', priority: 2, note: 'A little puffiness. Try a morning massage.' },
      { area: 'habits', priority: 3, note: 'A steady bedtime supports everything else.' },
    ],
    findings: {
      summary: 'A few red spots on your cheeks, and a dark mark on your forehead.',
      strengths: ['Your eyes look rested.'],
      marks: PORTRAIT_MARKS,
      underEyes: 'rested',
      hasBeard: false,
    },
    geometry: PORTRAIT_GEOMETRY,
    landmarks: PORTRAIT_LANDMARKS,
    conditions: createConditions(),
    changeThresholds: { skinClarity: 6, jawline: 6, symmetry: 8, potentialScore: 4 },
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export { createPlan } from './samplePlan';
