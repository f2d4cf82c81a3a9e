/**
 * Every Firestore query that ships, by file: its collection, then its clauses.
 * A clause is a field with an operator, a direction or `sum`. The emulator never
 * asks for an index, so indexes.test.ts holds this list against both the source
 * and firestore.indexes.json.
 */
export const QUERIES: Record<string, string[][]> = {
  'functions/commands/staff.ts': [['roles', 'email ==']],
  'functions/src/content/flyers.ts': [
    ['flyers', 'validTo >=', 'validTo asc'],
    ['flyers', 'storeIds array-contains-any', 'validTo >=', 'validTo asc'],
  ],
  'functions/src/content/news.ts': [
    ['news', 'publishedAt <=', 'publishedAt desc'],
  ],
  'functions/src/coupons/listCoupons.ts': [
    ['userCoupons', 'userId ==', 'endsAt >='],
    ['userCoupons', 'userId ==', 'couponId in'],
    ['coupons', 'limitedFor in', 'endsAt >='],
    ['coupons', 'limitedFor ==', 'storeIds array-contains-any', 'endsAt >='],
    // This only joins the two above, each of which uses its own index.
    ['coupons', 'Filter.or(...scopes) asc'],
  ],
  'functions/src/coupons/unlockCoupon.ts': [
    ['pushes', 'itemId ==', 'unlockKey =='],
  ],
  'functions/src/members/erase.ts': [['*', 'userId ==']],
  'functions/src/miles/checkIn.ts': [['checkIns', 'userId ==', 'date ==']],
  'functions/src/miles/ledger.ts': [['mileEntries', 'userId ==', 'delta sum']],
  'functions/src/miles/steps.ts': [
    ['stepDays', 'userId ==', 'date >=', 'date asc'],
  ],
  'functions/src/push/releasePushToken.ts': [['pushDevices', 'token ==']],
  'functions/src/push/sendPage.ts': [['pushDevices', '__name__ asc']],
  'functions/src/staff/reads.ts': [
    ['*', 'field desc'],
    ['userCoupons', 'couponId ==', 'state in'],
    ['userCoupons', 'couponId ==', 'state =='],
    ['flyers', 'validTo >='],
  ],
  'functions/src/staff/storeDirectory.ts': [
    ['storeDirectory', 'prefecture =='],
  ],
  'functions/src/till/keys.ts': [['tillKeys', 'storeId ==']],
  'src/services/paging.ts': [
    ['pointEntries', 'userId ==', 'at desc', '__name__ desc'],
    ['mileEntries', 'userId ==', 'at desc', '__name__ desc'],
  ],
  'src/services/storeApi.ts': [
    ['storeDirectory', 'updatedAt >', 'updatedAt asc'],
  ],
};
