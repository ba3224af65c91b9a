// What release 1.0.0 leaves on a device. Never change these values: installed apps keep them, so a
// later release must read or migrate them.

export const USER_ID = '11111111-1111-4111-8111-111111111111';
export const ITEM_ID = '22222222-2222-4222-8222-222222222222';
export const DRAFT_ID = '33333333-3333-4333-8333-333333333333';
export const IDENTIFIED_SCAN_ID = '44444444-4444-4444-8444-444444444444';

export const SECURE_STORE_ENTRIES = {
  credentials: `{"token":"stored-token","userId":"${USER_ID}"}`,
};

export const FILE_PATHS = [
  `users/${USER_ID}/scans/${DRAFT_ID}.original`,
  `users/${USER_ID}/scans/${DRAFT_ID}.jpg`,
];

export const ASYNC_STORAGE_ENTRIES = {
  [`users/${USER_ID}/profile`]: `{"version":1,"value":{
    "account":{"id":"${USER_ID}","email":"ada@example.com","currency":"EUR","theme":"dark",
      "time_zone":"Europe/Oslo","has_ai_consent":true,"ai_provider_name":"Example AI",
      "created_at":"2027-01-05T10:00:00.123456Z"},
    "subscription":{"plan":"annual","status":"active","current_period_end":"2028-01-05T10:00:00Z"},
    "unsentTheme":"dark"}}`,

  [`users/${USER_ID}/sync-checkpoint`]: `{"version":1,"value":{
    "cursor":"stored-cursor","currency":"EUR","syncedAt":1799143200000}}`,

  [`users/${USER_ID}/item-count`]: '{"version":1,"value":1}',

  [`users/${USER_ID}/items/${ITEM_ID}`]: `{"version":1,"value":{
    "id":"${ITEM_ID}","scan_id":"55555555-5555-4555-8555-555555555555","title":"2½c Numeral",
    "country":"Netherlands","year":1876,"denomination":"2½c","colour":"violet",
    "issue_name":"Numeral","catalogue_hint":null,"search_query":"Netherlands 1876 numeral",
    "condition":"used","quantity":1,"notes":"","image_key":"66666666-6666-4666-8666-666666666666",
    "current_value":"4.00","currency":"EUR","price_change_percent":"2.6","is_value_outdated":false,
    "estimate":{"id":"77777777-7777-4777-8777-777777777777","condition":"used","low":"2.10",
      "median":"4.00","high":"7.45","average":"4.38","listing_count":14,"currency":"EUR",
      "is_condition_fallback":false,"fetched_at":"2027-01-05T09:00:00Z"},
    "last_priced_at":"2027-01-05T09:00:00Z","created_at":"2027-01-05T09:00:00.250123Z",
    "updated_at":"2027-01-05T09:00:00.250Z","deleted":false,"sync_version":7}}`,

  [`users/${USER_ID}/edits/${ITEM_ID}-1799143300000`]: `{"version":1,"value":{
    "id":"${ITEM_ID}-1799143300000","itemId":"${ITEM_ID}","itemTitle":"2½c Numeral",
    "changes":{"title":"Cijfer","country":"Suriname","year":null,"denomination":"1c",
      "colour":"green","issue_name":null,"catalogue_hint":"Scott 17","condition":"mint",
      "quantity":3,"notes":"Album 2"},
    "updatedAt":1799143300000,"failure":null}}`,

  [`users/${USER_ID}/edits/${ITEM_ID}-1799139000000`]: `{"version":1,"value":{
    "id":"${ITEM_ID}-1799139000000","itemId":"${ITEM_ID}","itemTitle":"2½c Numeral",
    "changes":{"deleted":true},"updatedAt":1799139600250,"failure":"superseded"}}`,

  [`users/${USER_ID}/scans/${DRAFT_ID}`]: `{"version":1,"value":{
    "id":"${DRAFT_ID}","createdAt":1799143400000,"status":"draft","failure":null,
    "photo":{"originalSize":{"width":3024,"height":4032},
      "crop":{"region":{"x":730,"y":1230,"width":1540,"height":1540},"rotation":90}},
    "serverScan":null}}`,

  [`users/${USER_ID}/scans/${IDENTIFIED_SCAN_ID}`]: `{"version":1,"value":{
    "id":"${IDENTIFIED_SCAN_ID}","createdAt":1799143100000,"status":"identified","failure":null,
    "photo":null,
    "serverScan":{"id":"${IDENTIFIED_SCAN_ID}","status":"identified","error_code":null,
      "image_key":"88888888-8888-4888-8888-888888888888","created_at":"2027-01-05T09:58:20Z",
      "identification":{"selected_index":0,"suggested_condition":"used","candidates":[{
        "country":"Norway","year":1877,"denomination":"10 øre","colour":"rose",
        "issue_name":"Posthorn","catalogue_hint":"Scott 25","confidence":92,
        "search_query":"Norway 1877 posthorn","variety_note":null,"is_corrected":false}]}}}}`,
};
