import type { Candidate, Identification, Scan } from '@/services/api/generated';

export function buildCandidate(overrides: Partial<Candidate> = {}): Candidate {
  return {
    country: 'Netherlands',
    year: 1876,
    denomination: '2½ cents',
    colour: 'violet',
    issue_name: 'Numeral',
    catalogue_hint: 'Scott 37',
    confidence: 92,
    search_query: 'Netherlands 1876 numeral 37',
    variety_note: null,
    is_corrected: false,
    ...overrides,
  };
}

export function buildIdentification(overrides: Partial<Identification> = {}): Identification {
  return {
    candidates: [buildCandidate()],
    selected_index: 0,
    suggested_condition: 'used',
    ...overrides,
  };
}

export function buildScan(overrides: Partial<Scan> = {}): Scan {
  return {
    id: 'scan-1',
    image_key: 'image-1',
    status: 'identified',
    error_code: null,
    identification: buildIdentification(),
    created_at: '2027-01-09T09:41:00Z',
    ...overrides,
  };
}
