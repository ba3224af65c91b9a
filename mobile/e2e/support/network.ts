import type { Page } from '@playwright/test';

import { API_URL } from './environment';

/** Answers the API requests that match the glob `pathPattern` with an error. */
export function failRequests(
  page: Page,
  pathPattern: string,
  status = 500,
  code = 'internal_error',
) {
  return page.route(API_URL + pathPattern, (route) =>
    route.fulfill({ status, json: { code, message: 'simulated failure' } }),
  );
}

/** Leaves the API requests that match the glob `pathPattern` without a response. */
export function stallRequests(page: Page, pathPattern: string) {
  return page.route(API_URL + pathPattern, () => {});
}
