import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import type { Plan, Scan, Schemas, Session } from '../../src/types/api';
import { API_URL } from './environment';

const HOUR_MS = 3_600_000;

export const PASSWORD = 'correct horse battery';
export const PORTRAIT_PATH = 'server/dev/assets/portrait.jpg';

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function callApi(method: string, path: string, body?: object, accessToken?: string) {
  const isForm = body instanceof FormData;
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(!isForm && { 'Content-Type': 'application/json' }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${method} ${path} answered ${response.status} ${text}`).toBe(true);
  return text ? JSON.parse(text) : null;
}

/** A day that began two hours ago, so that a test runs in the member's morning at any hour. */
function getRecentDayStart() {
  return new Date(Date.now() - 2 * HOUR_MS).toISOString().slice(11, 16);
}

/** A member of the real server, set up through its API. */
export class Member {
  constructor(readonly session: Session) {}

  static async create(profile: Schemas['ProfileUpdate'] = {}) {
    const member = new Member(
      await callApi('POST', '/auth/signup', {
        email: createEmail(),
        password: PASSWORD,
        disclaimerAccepted: true,
        timeZone: 'UTC',
      }),
    );
    member.session.user = await member.call('PATCH', '/me', {
      displayName: 'Member',
      birthYear: 1998,
      skinType: 'combination',
      goals: ['skin', 'jawline'],
      photoConsent: true,
      dayStart: getRecentDayStart(),
      ...profile,
    });
    return member;
  }

  /** A fresh copy of a test login: no scan, free on day 9, or premium on day 23 with four scans. */
  static async createWithHistory(
    persona: 'new' | 'free' | 'premium',
    overrides: { planDay?: number; hasTicks?: boolean; timeZone?: string } = {},
  ) {
    return new Member(await callApi('POST', '/dev/members', { persona, ...overrides }));
  }

  call(method: string, path: string, body?: object) {
    return callApi(method, path, body, this.session.accessToken);
  }

  async addScan(photoPath = PORTRAIT_PATH): Promise<Scan> {
    const form = new FormData();
    form.append('photo', new Blob([readFileSync(photoPath)]), 'photo.jpg');
    const { id } = await this.call('POST', '/scans', form);
    await expect.poll(async () => (await this.call('GET', `/scans/${id}`)).status).toBe('done');
    return this.call('GET', `/scans/${id}`);
  }

  async addPlan(): Promise<Plan> {
    return this.call('POST', `/scans/${(await this.addScan()).id}/plan`, {});
  }

  async buyPremium() {
    const purchase = { store: 'apple', receipt: 'dev:yearly' };
    this.session.user = await this.call('POST', '/billing/purchases', purchase);
  }
}
