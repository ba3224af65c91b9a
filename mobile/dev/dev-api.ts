import type { SessionResponse } from '@/services/api/generated';
import { sendRequest } from '@/services/api/http-client';

// The dev server's own routes, which are not part of openapi.json.

interface SamplePhoto {
  file: string;
  title: string;
}

export function createDemoSession(): Promise<SessionResponse> {
  return sendRequest({ method: 'POST', url: '/dev/sign-in', data: {} });
}

export function listSamplePhotos(): Promise<SamplePhoto[]> {
  return sendRequest({ url: '/dev/samples' });
}

export function getDevStatus(): Promise<{ stand_ins: string[] }> {
  return sendRequest({ url: '/dev/status' });
}
