import { DAY_MS } from '@/lib/dates';
import type { Account, SessionResponse, Subscription } from '@/services/api/generated';

export const USER_ID = '11111111-1111-4111-8111-111111111111';
export const SESSION_TOKEN = 'session-token';

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: USER_ID,
    email: 'collector@example.com',
    currency: 'USD',
    theme: 'system',
    time_zone: 'UTC',
    has_ai_consent: true,
    ai_provider_name: 'Example AI',
    created_at: '2026-01-05T10:00:00Z',
    ...overrides,
  };
}

export function buildSubscription(overrides: Partial<Subscription> = {}): Subscription {
  return {
    plan: 'annual',
    status: 'active',
    current_period_end: new Date(Date.now() + 300 * DAY_MS).toISOString(),
    ...overrides,
  };
}

export function buildSessionResponse(overrides: Partial<SessionResponse> = {}): SessionResponse {
  return {
    token: SESSION_TOKEN,
    account: buildAccount(),
    ...overrides,
  };
}
