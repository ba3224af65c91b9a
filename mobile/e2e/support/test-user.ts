import type { APIRequestContext } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';

import type { Scan, SessionResponse, SubscriptionStatus } from '@/services/api/generated';

import { API_URL, getSamplePath } from './environment';

type RequestOptions = Parameters<APIRequestContext['fetch']>[1];

export function createEmail() {
  return `collector-${randomUUID().slice(0, 8)}@example.com`;
}

/** Calls the dev server and returns the JSON body. Throws unless the status is 2xx. */
export async function callApi(
  request: APIRequestContext,
  method: string,
  path: string,
  options: RequestOptions = {},
) {
  const response = await request.fetch(API_URL + path, {
    method,
    failOnStatusCode: true,
    ...options,
  });
  return JSON.parse((await response.text()) || 'null');
}

/** An account, prepared and inspected through the API. */
export class TestUser {
  private token = '';

  constructor(
    private readonly request: APIRequestContext,
    /** Undefined for the demo account. */
    readonly email?: string,
  ) {}

  /** Creates the account if it is new, and starts the session that `callApi` uses. */
  async signIn() {
    this.token = (await this.createSession()).token;
  }

  createSession(): Promise<SessionResponse> {
    return callApi(this.request, 'POST', '/dev/sign-in', { data: { email: this.email } });
  }

  callApi(method: string, path: string, options: RequestOptions = {}) {
    const headers = { Authorization: `Bearer ${this.token}` };
    return callApi(this.request, method, path, { headers, ...options });
  }

  setSubscription(status: SubscriptionStatus) {
    return this.callApi('PUT', '/subscription', { data: { receipt: `dev:annual:${status}` } });
  }

  addItems(data: { count: number; priced_days_ago?: number; history_days?: number }) {
    return this.callApi('POST', '/dev/items', { data });
  }

  /** Uploads a file of server/dev/samples and returns its scan. */
  uploadSample(file?: string): Promise<Scan> {
    const multipart = { id: randomUUID(), photo: createReadStream(getSamplePath(file)) };
    return this.callApi('POST', '/scans', { multipart });
  }
}
